export const CURATION_ERROR_MESSAGES = {
  'no-text-selected': 'The selected sections and pages have no text.',
  'chunks-changed': 'These chunks were changed somewhere else, so these edits could not be saved.',
};
