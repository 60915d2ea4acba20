import { resolvePageLabels } from './page-labels';

/** An empty string is a page without a printed number. */
function createNumberLines(printedNumbers) {
  return printedNumbers.map((text) => (text === '' ? [] : [{ text }]));
}

it('uses the physical page where the PDF has no label', () => {
  expect(resolvePageLabels(['i', '', ''], createNumberLines(['', '', '']))).toEqual(['i', '2', '3']);
});

it('keeps labels that the print confirms', () => {
  expect(resolvePageLabels(['0', '1', '2'], createNumberLines(['', '1', '2']))).toEqual(['0', '1', '2']);
});

it('keeps labels when no page prints a number', () => {
  expect(resolvePageLabels(['84', '85', '86'], createNumberLines(['', '', '']))).toEqual(['84', '85', '86']);
});

it('ignores labels when the pages print their physical numbers instead', () => {
  const numberLines = createNumberLines(['', 'Page 2 of 3', 'Page 3 of 3']);

  expect(resolvePageLabels(['0', '1', '2'], numberLines)).toEqual(['1', '2', '3']);
});
