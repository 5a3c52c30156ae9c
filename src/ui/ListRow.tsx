import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { PressableRow, type RowContentProps } from './PressableRow';
import type { Tone } from './theme';
import { useIsNarrow } from './useIsNarrow';

/** With large text the title needs the icon's room. */
const ICON_MIN_WIDTH = 270;

interface ListRowProps extends RowContentProps {
  icon?: IconSource;
  tone?: Tone;
  onPress: () => void;
}

export function ListRow({ icon, tone, onPress, ...rowProps }: ListRowProps): ReactNode {
  const hasRoomForIcon = !useIsNarrow(ICON_MIN_WIDTH);
  return (
    <PressableRow
      {...rowProps}
      onPress={() => onPress()}
      leading={icon && (hasRoomForIcon || tone === 'danger') && <IconTile icon={icon} tone={tone} />}
      trailing={!rowProps.accessory && <Icon source={ChevronRight} color="textSecondary" />}
    />
  );
}
