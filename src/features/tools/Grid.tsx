import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../ui/theme';

/** Above this text scale, a long word no longer fits half of a phone's width. */
const MAX_FONT_SCALE_FOR_COLUMNS = 1.3;

/** Each basis is too wide for one more column. The cells grow into the remaining width. */
const CELL_BASES = { 1: '100%', 2: '40%', 3: '26%' } as const;

interface GridProps extends PropsWithChildren {
  columnCount?: 2 | 3;
  gap?: keyof typeof spacing;
}

/** Lays out its children in equal columns, or in one column when the text is large. */
export function Grid({ columnCount = 2, gap = 'sm', children }: GridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = CELL_BASES[fontScale > MAX_FONT_SCALE_FOR_COLUMNS ? 1 : columnCount];
  return (
    <View style={[styles.grid, { gap: spacing[gap] }]}>
      {Children.map(children, (child) => (
        <View style={{ flexBasis, flexGrow: 1 }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
