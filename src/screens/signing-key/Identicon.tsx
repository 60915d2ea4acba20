import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { TONE_COLORS, type Tone } from '../../ui/theme/colors';
import { useColors } from '../../ui/theme/theme';

const GRID_SIZE = 5;
const UNIQUE_COLUMN_COUNT = 3;
// In cells.
const MARGIN = 1.4;
const CELL_INSET = 0.05;
const TILE_SIZE = GRID_SIZE + 2 * MARGIN;

const CELLS = Array.from({ length: GRID_SIZE * GRID_SIZE }, (_, index) => {
  const row = Math.floor(index / GRID_SIZE);
  const column = index % GRID_SIZE;
  // Mirrored columns share a hex digit of the fingerprint.
  const digitIndex = row * UNIQUE_COLUMN_COUNT + Math.min(column, GRID_SIZE - 1 - column);
  return { index, row, column, digitIndex };
});

interface IdenticonProps {
  fingerprint: string;
  size: number;
  tone?: Tone;
}

/** A symmetric pattern that makes keys recognizable at a glance. It does not replace comparing the digits. */
export function Identicon({ fingerprint, size, tone = 'accent' }: IdenticonProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const filledCells = CELLS.filter(({ digitIndex }) => parseInt(fingerprint[digitIndex], 16) % 2 === 0);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}>
      <Rect width={TILE_SIZE} height={TILE_SIZE} rx={TILE_SIZE * 0.27} fill={colors[background]} />
      {filledCells.map(({ index, row, column }) => (
        <Rect
          key={index}
          x={MARGIN + column + CELL_INSET}
          y={MARGIN + row + CELL_INSET}
          width={1 - 2 * CELL_INSET}
          height={1 - 2 * CELL_INSET}
          rx={0.22}
          fill={colors[foreground]}
        />
      ))}
    </Svg>
  );
}
