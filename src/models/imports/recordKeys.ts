/** Ignores the letter case and the whitespace of `parts`, which a spreadsheet can change. */
export function buildContentKey(parts: string[]): string {
  return JSON.stringify(parts.map((part) => part.toLowerCase().replace(/\s+/g, ' ')));
}

/** Returns a function that appends to a key the number of its earlier occurrences. */
export function createKeyIndexer(): (key: string) => string {
  const countByKey = new Map<string, number>();
  return (key) => {
    const index = countByKey.get(key) ?? 0;
    countByKey.set(key, index + 1);
    return `${key}/${index}`;
  };
}
