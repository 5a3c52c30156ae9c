import type { ReactNode } from 'react';
import { toggleChoiceOption } from '../../../domain/run/itemEdits';
import { getSelectedOptions } from '../../../domain/run/run';
import { getDistinctOptions, type Item } from '../../../domain/template/template';
import { useServices } from '../../../state/appContext';
import { useRunActions } from '../../../state/run/useRun';
import { OptionChip } from '../../../ui/Chip';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useItemLabel, useItemValue } from './useItem';

export function ChoiceItemField({ item }: { item: Item }): ReactNode {
  const { haptics } = useServices();
  const { editRun } = useRunActions();
  const label = useItemLabel(item);
  const [itemValue] = useItemValue(item);

  function toggleOption(option: string): void {
    haptics.playEffect('selection');
    editRun((run) => toggleChoiceOption(run, item, option));
  }

  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Row wraps role={item.multi ? 'group' : 'radiogroup'} aria-label={label}>
        {getDistinctOptions(item).map((option) => (
          <OptionChip
            key={option}
            role={item.multi ? 'checkbox' : 'radio'}
            label={option}
            isSelected={getSelectedOptions(itemValue).includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
