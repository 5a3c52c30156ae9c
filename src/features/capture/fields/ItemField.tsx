import { memo, type ReactNode } from 'react';
import type { Item, Section } from '../../../domain/template/template';
import { ChoiceItemField } from './ChoiceItemField';
import { FindingRow } from './FindingRow';
import { NumberItemField } from './NumberItemField';
import { TextItemField } from './TextItemField';
import { TimeItemField } from './TimeItemField';

interface ItemFieldProps {
  section: Section;
  item: Item;
  onRequestSnippet?: (item: Item) => void;
}

/** Text inputs are keyed by item: a recycled input would keep the focus and write into another item. */
export const ItemField = memo(function ItemField({
  section,
  item,
  onRequestSnippet,
}: ItemFieldProps): ReactNode {
  switch (item.type) {
    case 'finding':
      return <FindingRow item={item} />;
    case 'choice':
      return <ChoiceItemField item={item} />;
    case 'number':
      return <NumberItemField key={item.id} section={section} item={item} />;
    case 'time':
      return <TimeItemField key={item.id} section={section} item={item} />;
    case 'text':
      return <TextItemField key={item.id} item={item} onRequestSnippet={onRequestSnippet} />;
    case 'variable':
      return <TextItemField key={item.id} item={item} />;
  }
});
