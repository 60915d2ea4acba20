import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  HIGHEST_CHUNK_WORD_COUNT,
  LOWEST_CHUNK_WORD_COUNT,
  type ChunkRange,
} from '../../domain/chunking/chunk-range';
import { RowGroup } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useAppContext } from '../shared/AppContextProvider';

const WORD_COUNT_STEP = 20;

interface ChunkRangeSteppersProps {
  range: ChunkRange;
  /** Receives only valid ranges. */
  onChange: (range: ChunkRange) => void;
}

export function ChunkRangeSteppers({ range, onChange }: ChunkRangeSteppersProps): ReactElement {
  const { haptics } = useAppContext();
  const { chunkMinWords, chunkMaxWords } = range;

  function renderRow(title: string, field: keyof ChunkRange, min: number, max: number): ReactElement {
    return (
      <View style={styles.row}>
        <Text>{title}</Text>
        <Stepper
          label={`${title.toLowerCase()} chunk`}
          value={range[field]}
          valueText={formatCount(range[field], 'word')}
          range={{ min, max, step: WORD_COUNT_STEP }}
          onChange={(wordCount) => {
            haptics.playHaptic('step');
            onChange({ chunkMinWords, chunkMaxWords, [field]: wordCount });
          }}
        />
      </View>
    );
  }

  return (
    <RowGroup>
      {renderRow('Shortest', 'chunkMinWords', LOWEST_CHUNK_WORD_COUNT, chunkMaxWords - WORD_COUNT_STEP)}
      {renderRow('Longest', 'chunkMaxWords', chunkMinWords + WORD_COUNT_STEP, HIGHEST_CHUNK_WORD_COUNT)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
