import type { PropsWithChildren, ReactNode } from 'react';
import { Hint } from '../../../../ui/Hint';
import { Column, Row } from '../../../../ui/Layout';

interface ChipGroupProps extends PropsWithChildren {
  label: string;
  role: 'group' | 'radiogroup';
}

export function ChipGroup({ label, role, children }: ChipGroupProps): ReactNode {
  return (
    <Column gap="xs">
      <Hint>{label}</Hint>
      <Row wraps role={role} aria-label={label}>
        {children}
      </Row>
    </Column>
  );
}
