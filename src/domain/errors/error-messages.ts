import { AppError } from './app-error';
import { BACKUP_ERROR_MESSAGES } from './backup-error-messages';
import { BUNDLE_ERROR_MESSAGES } from './bundle-error-messages';
import { CURATION_ERROR_MESSAGES } from './curation-error-messages';
import { DOCUMENT_ERROR_MESSAGES } from './document-error-messages';

const ERROR_MESSAGES = {
  cancelled: 'Cancelled',
  'not-found': 'This item has been deleted.',
  'not-enough-space': 'Not enough space',
  'embedding-unavailable': 'Embedding engine unavailable',
  'corpus-changed': 'The corpus changed while this was running. Nothing was saved, so try again.',
  'invalid-input': 'Some of these values are not valid. Check them and try again.',
  'citation-label-taken': 'Another source in this corpus already uses this label.',
  'database-too-new': 'Your library was saved by a newer version of this app. Update the app to open it.',
  ...DOCUMENT_ERROR_MESSAGES,
  ...CURATION_ERROR_MESSAGES,
  ...BUNDLE_ERROR_MESSAGES,
  ...BACKUP_ERROR_MESSAGES,
};

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Your saved work is not affected.';

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** Returns the text that users see for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? ERROR_MESSAGES[error.code] : UNEXPECTED_ERROR_MESSAGE;
}
