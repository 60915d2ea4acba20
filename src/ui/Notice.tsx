import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONE_COLORS, type Tone } from './theme/colors';
import { RADIUS, SPACING } from './theme/metrics';
import { useColors } from './theme/theme';

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline explanation, with the link to its remedy. */
export function Notice({ title, message, tone = 'neutral', icon, action, style }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <Text role={tone === 'danger' ? 'alert' : undefined} preset="secondary" isStrong>
          {title}
        </Text>
        {message !== undefined && <Text preset="caption">{message}</Text>}
        {action && (
          <TextButton {...action} color={tone === 'neutral' ? 'accent' : foreground} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
