import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/overlay/Sheet';
import { SheetList } from '../../ui/overlay/SheetList';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { listSourceShares } from '../../use-cases/corpora/list-source-shares';
import { useAppQuery } from '../shared/use-app-query';
import { combineSmallEntries, formatShare, toShareEntries, type ShareEntry } from './source-shares';

const TITLE = 'Share of the corpus';
/** One shade of the accent color for each segment of a bar. */
const SEGMENT_OPACITIES = [1, 0.76, 0.55, 0.36, 0.2];

function describeShare({ wordFraction, weightFraction }: ShareEntry): string {
  return `${formatShare(wordFraction)} by words, ${formatShare(weightFraction)} by weight`;
}

/** Each source's part of what an export would contain. Shown when there are two or more to compare. */
export function SourceSharesSection({ corpusId }: { corpusId: string }): ReactElement | null {
  const styles = useStyles();
  const [isListVisible, setIsListVisible] = useState(false);
  const { data: allEntries = [] } = useAppQuery(['source-shares', corpusId], (context) =>
    toShareEntries(listSourceShares(context, corpusId)),
  );
  if (allEntries.length < 2) return null;
  const entries = combineSmallEntries(allEntries, SEGMENT_OPACITIES.length);

  return (
    <>
      <SectionHeader
        title={TITLE}
        trailing={
          entries.length < allEntries.length && (
            <TextButton label="Show all" preset="caption" onPress={() => setIsListVisible(true)} />
          )
        }
      />
      <Card style={styles.card}>
        <ShareBar label="By words" fractions={entries.map((entry) => entry.wordFraction)} />
        <ShareBar label="By weight" fractions={entries.map((entry) => entry.weightFraction)} />
        <View style={styles.legend}>
          <View aria-hidden style={[styles.legendRow, styles.legendHeading]}>
            <LegendValue text="Words" />
            <LegendValue text="Weight" />
          </View>
          {entries.map((entry, index) => (
            <View
              key={entry.key}
              accessible
              aria-label={`${entry.title}: ${describeShare(entry)}`}
              style={styles.legendRow}
            >
              <Segment index={index} style={styles.swatch} />
              <Text preset="caption" numberOfLines={1} style={styles.legendTitle}>
                {entry.title}
              </Text>
              <LegendValue text={formatShare(entry.wordFraction)} />
              <LegendValue text={formatShare(entry.weightFraction)} />
            </View>
          ))}
        </View>
      </Card>
      <Sheet isVisible={isListVisible} title={TITLE} onClose={() => setIsListVisible(false)}>
        <SheetList
          items={allEntries}
          getKey={(entry) => entry.key}
          renderRow={(entry) => (
            <Row variant="material" title={entry.title} subtitle={describeShare(entry)} />
          )}
        />
        <Button
          label="Close"
          variant="muted"
          onPress={() => setIsListVisible(false)}
          style={styles.closeButton}
        />
      </Sheet>
    </>
  );
}

function Segment({ index, style }: { index: number; style: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[useStyles().segment, { opacity: SEGMENT_OPACITIES[index] }, style]} />;
}

function LegendValue({ text }: { text: string }): ReactElement {
  return (
    <Text preset="caption" isTabular color="textSecondary" style={useStyles().legendValue}>
      {text}
    </Text>
  );
}

/** Hidden from screen readers, which get the same figures from the legend. */
function ShareBar({ label, fractions }: { label: string; fractions: readonly number[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.labeledBar}>
      <Text preset="caption" isStrong>
        {label}
      </Text>
      <View style={styles.bar}>
        {fractions.map((fraction, index) => (
          <Segment key={index} index={index} style={{ flex: fraction }} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.md },
  labeledBar: { gap: 6 },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { minWidth: 2, backgroundColor: colors.accent },
  legend: { gap: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendHeading: { justifyContent: 'flex-end' },
  legendTitle: { flex: 1 },
  legendValue: { minWidth: 46, textAlign: 'right' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  closeButton: { marginTop: SPACING.md },
}));
