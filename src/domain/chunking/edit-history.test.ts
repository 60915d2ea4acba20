import fc from 'fast-check';
import { applyEditAction, getSpans, type EditAction, type EditHistory, type RowMark } from './edit-history';

function runActions(marks: RowMark[], actions: EditAction[]): EditHistory {
  return actions.reduce(applyEditAction, { marks, undoStack: [], redoStack: [] });
}

describe('applyEditAction', () => {
  it.each<[string, RowMark[], RowMark[]]>([
    ['splits a chunk', ['included', 'continues'], ['included', 'included']],
    ['splits an excluded chunk into two excluded ones', ['excluded', 'continues'], ['excluded', 'excluded']],
    ['merges two chunks', ['included', 'included'], ['included', 'continues']],
    [
      'does not merge an excluded chunk with an included one',
      ['included', 'excluded'],
      ['included', 'excluded'],
    ],
  ])('%s', (_description, marks, expectedMarks) => {
    expect(runActions(marks, [{ type: 'toggle-boundary', ordinal: 1 }]).marks).toEqual(expectedMarks);
  });

  it('excludes a whole chunk from any of its rows', () => {
    const { marks } = runActions(
      ['included', 'continues', 'included'],
      [{ type: 'toggle-exclusion', ordinal: 1 }],
    );

    expect(getSpans(marks)).toEqual([
      { firstParagraphOrdinal: 0, lastParagraphOrdinal: 1, excluded: true },
      { firstParagraphOrdinal: 2, lastParagraphOrdinal: 2, excluded: false },
    ]);
  });

  it('discards the redo stack on a new edit', () => {
    const { redoStack } = runActions(
      ['included', 'continues'],
      [{ type: 'toggle-boundary', ordinal: 1 }, { type: 'undo' }, { type: 'toggle-exclusion', ordinal: 0 }],
    );

    expect(redoStack).toEqual([]);
  });

  describe('after any edits', () => {
    const initialMarks: RowMark[] = [
      'included',
      'continues',
      'excluded',
      'included',
      'continues',
      'continues',
    ];
    const editsArbitrary = fc.array(
      fc.record({ type: fc.constantFrom('toggle-boundary', 'toggle-exclusion'), ordinal: fc.nat(5) }),
    );
    const repeatAction = (type: 'undo' | 'redo', edits: EditAction[]): EditAction[] =>
      edits.map(() => ({ type }));

    it('undo restores the initial state', () => {
      const property = fc.property(editsArbitrary, (edits) => {
        expect(runActions(initialMarks, [...edits, ...repeatAction('undo', edits)]).marks).toEqual(
          initialMarks,
        );
      });
      fc.assert(property, { seed: 1 });
    });

    it('redo restores the edited state', () => {
      const property = fc.property(editsArbitrary, (edits) => {
        const actions = [...edits, ...repeatAction('undo', edits), ...repeatAction('redo', edits)];
        expect(runActions(initialMarks, actions).marks).toEqual(runActions(initialMarks, edits).marks);
      });
      fc.assert(property, { seed: 1 });
    });
  });
});
