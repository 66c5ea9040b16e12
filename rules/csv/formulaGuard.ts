// Text that already has apostrophes before such a character gets one more, so that import can always take one off.
const RUNNABLE = /^'*[=+\-@\t\r\n]/;

/** Keeps a spreadsheet from running the text as a formula. */
export const guarded = (text: string): string => (RUNNABLE.test(text) ? `'${text}` : text);

export const unguarded = (text: string): string =>
  text.startsWith("'") && RUNNABLE.test(text) ? text.slice(1) : text;
