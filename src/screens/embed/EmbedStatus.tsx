import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatNumber } from '../../ui/format';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';
import { getProgressFraction, type Progress } from '../../use-cases/jobs/job';
import type { EmbeddingDescription } from './describe-embedding';
import { ProgressRing } from './ProgressRing';

// The ring has a fixed size, and the counts below it scale without limit.
const RING_MAX_FONT_SCALE = 1.2;

/** A phase without an icon shows the percentage. */
const PHASE_APPEARANCES: Record<EmbeddingDescription['phase'], { color: ColorName; icon?: IconComponent }> = {
  idle: { color: 'accent' },
  running: { color: 'accent' },
  cancelled: { color: 'accent' },
  paused: { color: 'textSecondary', icon: Pause },
  failed: { color: 'danger', icon: CircleAlert },
  finished: { color: 'accent', icon: Check },
};

interface EmbedStatusProps {
  description: EmbeddingDescription;
  progress: Progress;
}

export function EmbedStatus({ description, progress }: EmbedStatusProps): ReactElement {
  const { phase, title, message } = description;
  const { color, icon } = PHASE_APPEARANCES[phase];
  const fraction = getProgressFraction(progress);
  const valueText = `${formatNumber(progress.completedCount)} of ${formatCount(progress.totalCount, 'chunk')}`;
  return (
    <View style={styles.container}>
      <ProgressRing label="Embedding" fraction={fraction} valueText={valueText} color={color}>
        {icon ? (
          <Icon icon={icon} color={color} size={48} />
        ) : (
          <Text
            preset="largeTitle"
            isTabular
            maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
            style={styles.percentage}
          >
            {`${Math.floor(fraction * 100)}%`}
          </Text>
        )}
        <Text
          preset="caption"
          color="textSecondary"
          isTabular
          isCentered
          maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
        >
          {valueText}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text role={phase === 'failed' ? 'alert' : 'heading'} aria-live="polite" preset="title" isCentered>
          {title}
        </Text>
        <Text preset="secondary" color="textSecondary" isTabular isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xxxl, paddingTop: SPACING.xxxl, paddingBottom: SPACING.lg },
  percentage: { fontSize: 48, lineHeight: 56 },
  texts: { maxWidth: 320, gap: SPACING.xs },
});
