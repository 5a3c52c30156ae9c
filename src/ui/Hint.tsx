import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';

/** A quiet line of explanation. */
export function Hint({ icon, children }: PropsWithChildren<{ icon?: IconSource }>): ReactNode {
  return (
    <Row>
      {icon && <Icon source={icon} color="textSecondary" size={18} />}
      <Text variant="caption" color="textSecondary" style={layoutStyles.shrink}>
        {children}
      </Text>
    </Row>
  );
}
