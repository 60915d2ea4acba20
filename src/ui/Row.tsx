import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { BUTTON_HEIGHT, SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  /** `material` sets the user's own titles in serif; `action` and `destructive` read as buttons. */
  variant?: keyof typeof TITLE_PROPS;
  leading?: ReactNode;
  /** A string is shown as the row's value. A pressable row must not contain another control. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

const TITLE_PROPS = {
  plain: {},
  strong: { preset: 'secondary', isStrong: true },
  material: { preset: 'rowTitle', numberOfLines: 2 },
  action: { preset: 'secondary', isStrong: true, color: 'accent' },
  destructive: { color: 'danger' },
} as const;

export function Row({
  title,
  subtitle,
  variant = 'plain',
  leading,
  trailing,
  onPress,
  hasChevron,
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text {...TITLE_PROPS[variant]}>{title}</Text>
        {subtitle !== undefined && (
          <Text preset="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {typeof trailing === 'string' ? (
        <Text preset="secondary" color="textSecondary" style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={title} accessibilityHint={subtitle} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.xs },
  value: { maxWidth: '50%', textAlign: 'right' },
});
