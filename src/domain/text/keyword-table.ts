/** Inverts `table`, whose values are lists of keywords joined by `separator`, into a map from keyword to key. */
export function indexKeywords<Key extends string>(
  table: Partial<Record<Key, string>>,
  separator: string,
): Map<string, Key> {
  // Object.entries widens the type of the keys to string.
  const entries = Object.entries(table) as [Key, string][];
  return new Map(
    entries.flatMap(([key, keywords]) =>
      keywords.split(separator).map((keyword) => [keyword.trim(), key] as const),
    ),
  );
}
