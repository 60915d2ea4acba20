import { encodeJsonLines, LineDecoder } from './json-lines';

describe('encodeJsonLines', () => {
  it('writes one line for each value, whatever its text contains', () => {
    const bytes = Buffer.concat([...encodeJsonLines([{ text: 'a\nb' }, 2])]);

    expect(bytes.toString()).toBe('{"text":"a\\nb"}\n2\n');
  });

  it('ends a batch at the first line break after 65,536 characters', () => {
    const values = new Array(3).fill('x'.repeat(40_000));

    expect([...encodeJsonLines(values)].map((batch) => batch.length)).toEqual([80_006, 40_003]);
  });
});

describe('LineDecoder', () => {
  it('joins a line that is divided inside a character', () => {
    const bytes = Buffer.from('a\n語\n');
    const decoder = new LineDecoder();

    const lines = [decoder.decodeLines(bytes.subarray(0, 3)), decoder.decodeLines(bytes.subarray(3))];

    expect(lines).toEqual([['a'], ['語']]);
  });

  it('keeps the text after the last line break', () => {
    const decoder = new LineDecoder();

    decoder.decodeLines(Buffer.from('a\nb'));

    expect(decoder.incompleteLine).toBe('b');
  });
});
