import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from './theme/metrics';
import { createStyles } from './theme/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface. */
export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.top, styles.bottom, styles.padded, style]}>{children}</View>;
}

/** A surface with a divider between its children. */
export function RowGroup({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One item of a virtualized list that looks like a `RowGroup`. */
export function GroupedItem({
  isFirst,
  isLast,
  children,
  style,
}: CardProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst ? styles.top : styles.joined, isLast && styles.bottom, style]}>
      {children}
    </View>
  );
}

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    overflow: 'hidden',
  },
  top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  // The padding keeps every item as tall as the first. FlashList ignores a 1-point difference, leaving a gap.
  joined: { borderTopWidth: 0, paddingTop: 1 },
  padded: { padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
