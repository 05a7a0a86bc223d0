/** Lower-cases `text` and removes accents and apostrophes, so that "Niccolò’s" matches "niccolos". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Replaces each lone surrogate, such as half an emoji, with U+FFFD. UTF-8, and so Firestore and URLs, cannot hold one. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (match) =>
    match.length === 2 ? match : '\ufffd',
  );
}

/** Shortens `text` to at most `maxLength` characters, ending it with an ellipsis when it is cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}
