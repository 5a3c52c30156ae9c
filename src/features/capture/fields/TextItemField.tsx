import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPLATE_KIND_ICONS } from '../../../components/icons';
import { getFieldText } from '../../../domain/run/run';
import type { Item } from '../../../domain/template/template';
import { IconButton } from '../../../ui/IconButton';
import { getReturnKeyProps, TextField } from '../../../ui/TextField';
import { type InputFieldProps, useFieldNavigation } from './useFieldNavigation';
import { useItemLabel, useItemValue } from './useItem';

export interface TextItemFieldProps extends InputFieldProps {
  onRequestSnippet?: (item: Item) => void;
}

/** A text field or, on a single line, a variable. */
export function TextItemField({ section, item, autoFocus, onRequestSnippet }: TextItemFieldProps): ReactNode {
  const { t } = useTranslation('capture');
  const label = useItemLabel(item);
  const [itemValue, updateValue] = useItemValue(item);
  const { ref, onNext } = useFieldNavigation(section, item);
  const isMultiline = item.type === 'text';
  const snippetButton = onRequestSnippet && (
    <IconButton
      icon={TEMPLATE_KIND_ICONS.snippet}
      label={`${label}: ${t('snippet.open')}`}
      onPress={() => onRequestSnippet(item)}
    />
  );
  return (
    <TextField
      {...(!isMultiline && getReturnKeyProps(onNext))}
      ref={ref}
      autoFocus={autoFocus}
      label={label}
      multiline={isMultiline}
      value={getFieldText(itemValue)}
      onChangeText={(value) => updateValue({ value })}
      accessory={snippetButton}
    />
  );
}
