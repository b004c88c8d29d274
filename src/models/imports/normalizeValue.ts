/**
 * Folds full-width characters and removes trailing periods. It is for values that are interpreted,
 * such as dates and numbers, and never for the user's text.
 */
export function normalizeValue(value: string): string {
  // `normalize` is a native call on Hermes, so ASCII skips it.
  const text = /[^ -~]/.test(value) ? value.normalize('NFKC') : value;
  return text.trim().replace(/ ?[.。]{1,3}$/, '');
}
