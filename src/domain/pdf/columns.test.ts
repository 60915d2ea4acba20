import { createLayoutLines, skipCheckpoint } from '../../../test/fixtures/pdf-layout-fixture';
import { findColumns } from './columns';

// 30 characters from x = 50 end at x = 200.
const FULL_ROW = 'a row that reaches the margin,';

describe('findColumns', () => {
  it('ignores a row that overflows the right margin', async () => {
    const page = createLayoutLines([FULL_ROW, FULL_ROW, `${FULL_ROW} and goes well beyond`, FULL_ROW]);

    expect((await findColumns([page], skipCheckpoint))[0].right).toBe(200);
  });

  it('gives a page of short rows the margin of similar pages', async () => {
    const prosePage = createLayoutLines([FULL_ROW, FULL_ROW, FULL_ROW]);
    const versePage = { ...createLayoutLines(['a short row', 'another']), page: prosePage.page };

    expect((await findColumns([prosePage, versePage], skipCheckpoint))[1].right).toBe(200);
  });
});
