import { type } from 'arktype';
import { cleanLine } from '../text/clean-text';

export const MAX_CITATION_FIELD_LENGTH = 1000;

const line = type('string').pipe((text) => cleanLine(text));
const boundedLine = line.narrow(
  (text, context) =>
    text.length <= MAX_CITATION_FIELD_LENGTH || context.reject({ message: 'Use at most 1,000 characters.' }),
);
const optionalLine = boundedLine.pipe((text) => (text === '' ? null : text));

/** Converts the text of the citation form to stored values. Its messages are shown beside the fields. */
export const citationSchema = type({
  title: boundedLine.narrow((text, context) => text !== '' || context.reject({ message: 'Enter a title.' })),
  authors: optionalLine,
  year: line
    .narrow(
      (text, context) =>
        /^([1-9]\d{0,3})?$/.test(text) || context.reject({ message: 'Enter a year such as 1859.' }),
    )
    .pipe((text) => (text === '' ? null : Number(text))),
  publisher: optionalLine,
  /** Empty while the label follows the other fields. */
  customLabel: optionalLine,
});

export type CitationForm = typeof citationSchema.inferIn;
