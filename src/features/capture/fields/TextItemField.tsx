import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPLATE_KIND_ICONS } from '../../../components/icons';
import { getFieldText } from '../../../domain/run/run';
import type { Item } from '../../../domain/template/template';
import { IconButton } from '../../../ui/IconButton';
import { TextField } from '../../../ui/TextField';
import { useItemLabel, useItemValue } from './useItem';

interface TextItemFieldProps {
  item: Item;
  onRequestSnippet?: (item: Item) => void;
}

/** A text field or, on a single line, a variable. */
export function TextItemField({ item, onRequestSnippet }: TextItemFieldProps): ReactNode {
  const { t } = useTranslation('capture');
  const label = useItemLabel(item);
  const [itemValue, updateValue] = useItemValue(item);
  const snippetButton = onRequestSnippet && (
    <IconButton
      icon={TEMPLATE_KIND_ICONS.snippet}
      label={`${label}: ${t('snippet.open')}`}
      onPress={() => onRequestSnippet(item)}
    />
  );
  return (
    <TextField
      label={label}
      multiline={item.type === 'text'}
      value={getFieldText(itemValue)}
      onChangeText={(value) => updateValue({ value })}
      accessory={snippetButton}
    />
  );
}
