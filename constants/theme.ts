export const space = { xs: 4, s: 8, m: 16, l: 24, xl: 32, xxl: 48 } as const;
export const radius = { day: 8, control: 12, card: 16, hero: 24, full: 999 } as const;

export const TOUCH_SIZE = 48;
export const NARROW_SCREEN = 380;
/** Keeps the last row clear of the Add button. */
export const LIST_FOOT = 96;

export type FontWeight = 400 | 600 | 800;

// Indic vowel marks clip on tighter lines.
const words = (fontSize: number, weight: FontWeight) => ({
  fontSize,
  weight,
  lineHeight: Math.round(fontSize * 1.5),
});

export const TYPE = {
  /** For labels in fixed columns, such as tabs and weekdays. */
  column: words(12, 600),
  caption: words(14, 400),
  label: words(14, 600),
  body: words(16, 400),
  emphasis: words(16, 600),
  group: words(16, 800),
  row: words(17, 600),
  button: words(18, 600),
  section: words(20, 800),
  title: words(28, 800),
  figure: { fontSize: 40, weight: 800, lineHeight: 54 },
} as const;

export type TypeVariant = keyof typeof TYPE;

/** Where text stops following the phone's text size: columns would collide, and the others are large already. */
export const MAX_GROWTH: Partial<Record<TypeVariant, number>> = {
  column: 1.3,
  section: 1.7,
  title: 1.4,
  figure: 1.1,
};
