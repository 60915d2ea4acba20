import { type } from 'arktype';
import { cleanLine } from '../text/clean-text';
import { createOptionalLineSchema, createTitleSchema } from '../text/line-schemas';

export const MAX_CITATION_FIELD_LENGTH = 1000;

const optionalLine = createOptionalLineSchema(MAX_CITATION_FIELD_LENGTH);

/** Converts the text of the citation form to stored values. Its messages are shown beside the fields. */
export const citationSchema = type({
  title: createTitleSchema(MAX_CITATION_FIELD_LENGTH),
  authors: optionalLine,
  year: type('string')
    .pipe((text) => cleanLine(text))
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
