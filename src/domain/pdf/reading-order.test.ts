import { createLayoutLines } from '../../../test/fixtures/pdf-layout-fixture';
import { splitIntoColumns } from './reading-order';

/** Returns the first word of each line, grouped by column. */
function getColumnWords(rows: string[]): string[] {
  return splitIntoColumns(createLayoutLines(rows).lines).map((lines) =>
    lines.map((line) => line.text.split(' ')[0]).join(' '),
  );
}

/** Builds four rows with a column of prose for each name: "a1 …", "a2 …". */
function createColumnRows(names: string[]): string[] {
  return [1, 2, 3, 4].map((number) =>
    names.map((name) => `${name}${number} text that fills a line`).join('    '),
  );
}

const SPANNING_ROW = 'span runs across the gutter between both columns';

describe('splitIntoColumns', () => {
  it('reads two columns in turn', () => {
    expect(getColumnWords(createColumnRows(['a', 'b']))).toEqual(['a1 a2 a3 a4', 'b1 b2 b3 b4']);
  });

  it('reads three columns in turn', () => {
    expect(getColumnWords(createColumnRows(['a', 'b', 'c']))).toEqual([
      'a1 a2 a3 a4',
      'b1 b2 b3 b4',
      'c1 c2 c3 c4',
    ]);
  });

  it('finishes the columns above a spanning line before those below it', () => {
    const rows = [...createColumnRows(['a', 'b']), '', SPANNING_ROW, '', ...createColumnRows(['c', 'd'])];

    expect(getColumnWords(rows)).toEqual([
      'a1 a2 a3 a4',
      'b1 b2 b3 b4',
      'span',
      'c1 c2 c3 c4',
      'd1 d2 d3 d4',
    ]);
  });

  it('keeps the short last line of a spanning paragraph with it', () => {
    expect(getColumnWords([SPANNING_ROW, 'end', '', ...createColumnRows(['a', 'b'])])[0]).toBe('span end');
  });

  it('separates columns from a table above them whose cells avoid the gutter', () => {
    const tableRows = ['Oak', 'Ash', 'Elm', 'Yew'].map((name) => `${name.padEnd(29)}12`);

    expect(getColumnWords([...tableRows, '', ...createColumnRows(['a', 'b'])])).toEqual([
      'Oak 12 Ash 12 Elm 12 Yew 12',
      'a1 a2 a3 a4',
      'b1 b2 b3 b4',
    ]);
  });

  it('reads a table row by row', () => {
    const rows = ['Oak trees       12', 'Ash trees       7', 'Elm trees       30', 'Yew trees       4'];

    expect(getColumnWords(rows)).toEqual(['Oak 12 Ash 7 Elm 30 Yew 4']);
  });
});
