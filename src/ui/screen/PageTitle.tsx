import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

// A longer title would take more than two lines at the large size on a narrow phone.
const MAX_LARGE_TITLE_LENGTH = 32;

interface PageTitleProps {
  title: string;
  subtitle?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function PageTitle({ title, subtitle, style }: PageTitleProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <Text
        role="heading"
        preset="largeTitle"
        style={title.length > MAX_LARGE_TITLE_LENGTH && styles.longTitle}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text preset="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingBottom: SPACING.lg },
  longTitle: { fontSize: 24, lineHeight: 30 },
});
