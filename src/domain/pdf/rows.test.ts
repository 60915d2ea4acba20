import { createLayoutLines, type RowFixture } from '../../../test/fixtures/pdf-layout-fixture';
import type { Row } from './layout';
import { createRows } from './rows';

function getRows(rows: RowFixture[]): Row[] {
  return createRows(createLayoutLines(rows).lines);
}

describe('createRows', () => {
  it.each([
    ['a table row', 'Oak trees      12      4.5', 3],
    ['a list item with a wide tab', '1.      First item', 1],
    ['a line stretched by justification', 'three     long     words', 1],
  ])('counts the cells of %s', (_name, text, expected) => {
    expect(getRows([text])[0].cellCount).toBe(expected);
  });

  it('prepends a drop cap to the first line beside it', () => {
    const rows = getRows([
      '  nce upon a time',
      '  there was a king',
      { text: 'O', fontSize: 28, baseline: 112 },
    ]);

    expect(rows.map((row) => row.text)).toEqual(['Once upon a time', 'there was a king']);
  });

  it('reads a table row with wrapped cells cell by cell', () => {
    const cells = [
      { text: 'demand for', baseline: 100 },
      'firewood',
      { text: '               felling is', baseline: 100 },
      '               forbidden',
    ];

    expect(getRows(cells).map((row) => row.text)).toEqual(['demand for firewood felling is forbidden']);
  });

  it('drops a ruby reading', () => {
    const rows = getRows([
      { text: 'やまみち', fontSize: 5, baseline: 90 },
      { text: '山路を登りながら', baseline: 100 },
    ]);

    expect(rows.map((row) => row.text)).toEqual(['山路を登りながら']);
  });
});
