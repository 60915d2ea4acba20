import { type } from 'arktype';
import { AppError } from '../errors/app-error';
import { createOptionalLineSchema, createTitleSchema } from '../text/line-schemas';

const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 500;

/** Converts the text of the corpus form to stored values. Its messages are shown beside the fields. */
export const corpusDetailsSchema = type({
  title: createTitleSchema(MAX_TITLE_LENGTH),
  description: createOptionalLineSchema(MAX_DESCRIPTION_LENGTH),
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
