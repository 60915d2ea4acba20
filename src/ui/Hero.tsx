import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { SPACING } from './theme/metrics';

interface HeroProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle: string;
}

/** The centered heading of a screen for one task, such as an export or a restore. */
export function Hero({ icon, tone, title, subtitle }: HeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text
        role={tone === 'danger' ? 'alert' : 'heading'}
        preset="largeTitle"
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <Text preset="secondary" color="textSecondary" isCentered>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  title: { marginTop: SPACING.md, marginBottom: 2, fontSize: 28, lineHeight: 34 },
});
