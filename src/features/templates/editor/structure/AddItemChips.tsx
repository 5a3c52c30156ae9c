import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addItems } from '../../../../domain/template/itemEdits';
import { type Item, ITEM_TYPES } from '../../../../domain/template/template';
import { ActionChip } from '../../../../ui/Chip';
import { Row } from '../../../../ui/Layout';
import { useEditorStore } from '../editorContext';

const FIELD_TYPES = ITEM_TYPES.filter((type) => type !== 'finding');

/** Adds a field and opens it. Text that is waiting in the fast entry becomes its label. */
export const AddItemChips = memo(function AddItemChips({
  sectionIndex,
}: {
  sectionIndex: number;
}): ReactNode {
  const { t } = useTranslation('editor');
  const store = useEditorStore();

  function addField(type: Item['type']): void {
    const { history, fastEntry, actions } = store.getState();
    const label = fastEntry?.text.trim() ?? '';
    const path = { sectionIndex, itemIndex: history.present.sections[sectionIndex]?.items.length ?? 0 };
    actions.setFastEntry({ target: { kind: 'findings', sectionIndex }, text: '' });
    actions.editTemplate((template) => addItems(template, sectionIndex, [{ type, label }]), {
      sheet: { kind: 'item', path },
    });
  }

  return (
    <Row wraps>
      {FIELD_TYPES.map((type) => (
        <ActionChip
          key={type}
          label={t(`itemTypes.${type}`)}
          accessibilityLabel={t('item.add', { type: t(`itemTypes.${type}`) })}
          icon={Plus}
          onPress={() => addField(type)}
        />
      ))}
    </Row>
  );
});
