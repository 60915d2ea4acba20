import { type, type Out, type Type } from 'arktype';
import { cleanLine } from './clean-text';

// Schemas of one-line form fields. Their messages are shown beside the fields.

/** `maxLength` counts code points, so that an emoji is one character. */
function createLineSchema(maxLength: number): Type<(text: string) => Out<string>> {
  return type('string')
    .pipe((text) => cleanLine(text))
    .narrow(
      (text, context) =>
        [...text].length <= maxLength ||
        context.reject({ message: `Use at most ${maxLength.toLocaleString('en-US')} characters.` }),
    );
}

export function createTitleSchema(maxLength: number): Type<(text: string) => Out<string>> {
  return createLineSchema(maxLength).narrow(
    (text, context) => text !== '' || context.reject({ message: 'Enter a title.' }),
  );
}

/** Converts blank text to null. */
export function createOptionalLineSchema(maxLength: number): Type<(text: string) => Out<string | null>> {
  return createLineSchema(maxLength).pipe((text) => (text === '' ? null : text));
}
