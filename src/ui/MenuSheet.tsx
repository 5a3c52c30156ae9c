import type { ReactNode } from 'react';
import { RowGroup } from './Card';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuSheetProps {
  title: string;
  actions: readonly MenuAction[];
  /** Also called just before the chosen action. */
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ActionGroup actions={actions.filter((action) => !action.isDestructive)} onClose={onClose} />
      <ActionGroup actions={actions.filter((action) => action.isDestructive)} onClose={onClose} />
    </Sheet>
  );
}

export function ActionGroup({ actions, onClose }: Omit<MenuSheetProps, 'title'>): ReactNode {
  if (actions.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {actions.map((action, index) => (
        <ListRow
          key={index}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          tone={action.isDestructive ? 'danger' : 'accent'}
          isDisabled={action.isDisabled}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </RowGroup>
  );
}
