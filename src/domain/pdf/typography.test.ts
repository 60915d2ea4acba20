import { createLayoutLines, skipCheckpoint } from '../../../test/fixtures/pdf-layout-fixture';
import { findColumns } from './columns';
import { measureTypography, type Typography } from './typography';

const FULL_ROW = 'words that fill the whole row and';
const LAST_ROW = 'then stop.';

async function measureRows(rows: string[]): Promise<Typography> {
  return measureTypography(await findColumns([createLayoutLines(rows)], skipCheckpoint), 10, skipCheckpoint);
}

describe('measureTypography', () => {
  it('measures the line pitch of wrapped rows only', async () => {
    const typography = await measureRows([FULL_ROW, LAST_ROW, '', FULL_ROW, LAST_ROW, '', FULL_ROW]);

    expect(typography.linePitches.get(10)).toBe(12);
  });

  it('finds an indent convention', async () => {
    const typography = await measureRows([
      FULL_ROW,
      LAST_ROW,
      '   Words that fill an entire row,',
      FULL_ROW,
      LAST_ROW,
    ]);

    expect(typography).toMatchObject({ firstLineIndent: 1.5, hasParagraphSpacing: false });
  });

  it('finds a spacing convention', async () => {
    const typography = await measureRows([FULL_ROW, LAST_ROW, '', FULL_ROW, FULL_ROW, LAST_ROW]);

    expect(typography).toMatchObject({ firstLineIndent: 0, hasParagraphSpacing: true });
  });
});
