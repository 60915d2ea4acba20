export const BUNDLE_ERROR_MESSAGES = {};
