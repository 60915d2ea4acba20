/** "Open in" arrives as a URL: content:// on Android, and file:// in the app's Inbox on iOS. */
export function isIncomingFileUrl(url: string): boolean {
  return /^(content|file):\/\//.test(url);
}
