import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { SPACING } from './theme/metrics';

// A longer title would leave its last word on a second line at the large size.
const MAX_LARGE_TITLE_LENGTH = 24;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  /** The actions. */
  children?: ReactNode;
}

/** A centered message for an empty, blocked, failed or finished state. It fills the free height. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={64} />)}
      <View style={styles.texts}>
        <Text
          role="heading"
          preset="title"
          isCentered
          style={title.length <= MAX_LARGE_TITLE_LENGTH && styles.largeTitle}
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text preset="secondary" color="textSecondary" isCentered style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xxxl,
  },
  texts: { width: '100%', alignItems: 'center', gap: SPACING.sm },
  largeTitle: { fontSize: 24, lineHeight: 30 },
  message: { maxWidth: 310 },
  actions: { width: '100%', maxWidth: 250, gap: SPACING.sm },
});
