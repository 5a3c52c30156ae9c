import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';

export function InlineError({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon source={CircleAlert} color="danger" size={16} />
      <Text variant="caption" color="danger" isBold style={layoutStyles.shrink}>
        {message}
      </Text>
    </Row>
  );
}
