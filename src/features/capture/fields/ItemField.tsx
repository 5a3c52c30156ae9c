import { memo, type ReactNode } from 'react';
import { ChoiceItemField } from './ChoiceItemField';
import { FindingRow } from './FindingRow';
import { NumberItemField } from './NumberItemField';
import { TextItemField, type TextItemFieldProps } from './TextItemField';
import { TimeItemField } from './TimeItemField';

/** Text inputs are keyed by item: a recycled input would keep the focus and write into another item. */
export const ItemField = memo(function ItemField({
  onRequestSnippet,
  ...inputProps
}: TextItemFieldProps): ReactNode {
  const { item } = inputProps;
  switch (item.type) {
    case 'finding':
      return <FindingRow item={item} />;
    case 'choice':
      return <ChoiceItemField item={item} />;
    case 'number':
      return <NumberItemField key={item.id} {...inputProps} />;
    case 'time':
      return <TimeItemField key={item.id} {...inputProps} />;
    case 'text':
      return <TextItemField key={item.id} {...inputProps} onRequestSnippet={onRequestSnippet} />;
    case 'variable':
      return <TextItemField key={item.id} {...inputProps} />;
  }
});
