import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';
import { useCopyText } from '../shared/use-copy-text';
import { formatFingerprint } from './format-hash';
import { Identicon } from './Identicon';

// At a larger scale a line's four groups would wrap, and two fingerprints would no longer line up.
const FINGERPRINT_MAX_FONT_SCALE = 1.4;

interface KeyRowProps {
  fingerprint: string;
  caption: string;
  /** Shows 128 bits of the fingerprint, enough to compare it with another, instead of 64. */
  isLarge?: boolean;
  tone?: Tone;
  copyLabel?: string;
}

export function KeyRow({
  fingerprint,
  caption,
  isLarge = false,
  tone,
  copyLabel = 'Copy fingerprint',
}: KeyRowProps): ReactElement {
  const copyText = useCopyText();
  return (
    <View style={styles.row}>
      <Identicon fingerprint={fingerprint} size={isLarge ? 56 : 44} tone={tone} />
      <View accessible style={styles.texts}>
        <Text preset="hash" maxFontSizeMultiplier={FINGERPRINT_MAX_FONT_SCALE}>
          {formatFingerprint(fingerprint, isLarge ? 2 : 1)}
        </Text>
        <Text preset="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <IconButton
        label={copyLabel}
        icon={Copy}
        color="textSecondary"
        size={18}
        onPress={() => copyText(fingerprint, 'Fingerprint copied')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.lg, paddingLeft: SPACING.lg },
  texts: { flex: 1, gap: 2, paddingLeft: SPACING.md },
});
