const DEVANAGARI_ZERO = 0x966;
const BENGALI_ZERO = 0x9e6;

/** Rewrites Devanagari and Bengali digits as 0–9. */
export function westernDigits(text: string): string {
  return text.replace(/[०-९০-৯]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (code >= BENGALI_ZERO ? BENGALI_ZERO : DEVANAGARI_ZERO));
  });
}

/** A whole number typed in any of the three scripts, or NaN. */
export function readWholeNumber(text: string): number {
  const digits = westernDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
