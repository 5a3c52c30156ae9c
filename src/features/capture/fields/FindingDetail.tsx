import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasDetailOption, toggleDetailOption } from '../../../domain/run/detailOptions';
import { getDistinctOptions, type Item } from '../../../domain/template/template';
import { OptionChip } from '../../../ui/Chip';
import { Row } from '../../../ui/Layout';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { useItemValue } from './useItem';

interface FindingDetailProps extends Pick<TextFieldProps, 'autoFocus' | 'onFocus'> {
  item: Item;
}

export function FindingDetail({ item, ...fieldProps }: FindingDetailProps): ReactNode {
  const { t } = useTranslation('capture');
  const [itemValue, updateValue] = useItemValue(item);
  const detail = itemValue?.detail ?? '';
  const options = getDistinctOptions(item);
  return (
    <>
      {options.length > 0 && (
        <Row wraps>
          {options.map((option) => (
            <OptionChip
              key={option}
              label={option}
              tone="warning"
              isSelected={hasDetailOption(detail, option)}
              onPress={() => updateValue({ detail: toggleDetailOption(detail, option) })}
            />
          ))}
        </Row>
      )}
      <TextField
        {...fieldProps}
        label={t('detailLabel', { label: item.label })}
        isLabelHidden
        placeholder={t('detailPlaceholder')}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={detail}
        onChangeText={(text) => updateValue({ detail: text })}
      />
    </>
  );
}
