import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useTheme } from './theme';

/** A padded surface for free content. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View {...viewProps} style={[styles.top, styles.bottom, styles.padded, { backgroundColor }, style]} />
  );
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.divider }]} />;
}

/** A surface whose children are rows, with a divider between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View style={[styles.top, styles.bottom, { backgroundColor }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface RowGroupCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
}

/** One row of a group in a virtualised list, where the rows cannot share a parent. */
export function RowGroupCell({
  isFirst,
  isLast,
  hasDivider = !isFirst,
  children,
}: RowGroupCellProps): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View style={[isFirst && styles.top, isLast && styles.bottom, { backgroundColor }]}>
      {hasDivider && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, marginLeft: spacing.lg },
});
