/** Invalid command-line arguments. The CLI prints `message` and the usage text. */
export class UsageError extends Error {}
