import { type, type Out, type Type } from 'arktype';
import { AppError } from '../errors/app-error';
import { cleanLine } from '../text/clean-text';

const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 500;

function createLineSchema(maxLength: number): Type<(text: string) => Out<string>> {
  return type('string')
    .pipe((text) => cleanLine(text))
    .narrow(
      (text, context) =>
        [...text].length <= maxLength || context.reject({ message: `Use at most ${maxLength} characters.` }),
    );
}

/** Converts the text of the corpus form to stored values. Its messages are shown beside the fields. */
export const corpusDetailsSchema = type({
  title: createLineSchema(MAX_TITLE_LENGTH).narrow(
    (text, context) => text !== '' || context.reject({ message: 'Enter a title.' }),
  ),
  description: createLineSchema(MAX_DESCRIPTION_LENGTH).pipe((text) => (text === '' ? null : text)),
});

export interface CorpusDetailsInput {
  title: string;
  description?: string;
}

/** Returns the values to store, or throws `invalid-input`. */
export function parseCorpusDetails({
  title,
  description = '',
}: CorpusDetailsInput): typeof corpusDetailsSchema.infer {
  const details = corpusDetailsSchema({ title, description });
  if (details instanceof type.errors) {
    throw new AppError('invalid-input', `Invalid corpus fields: ${Object.keys(details.byPath).join(', ')}`);
  }
  return details;
}
