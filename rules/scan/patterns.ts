/** Parts that the parser's regular expressions share. Every repeat is bounded, which keeps time linear. */

export const { raw } = String;
export const anyOf = (...choices: string[]): string => `(?:${choices.join('|')})`;

export const INDIC_LETTER = raw`[\u0900-\u0963\u0980-\u09e3]`;

/** For short words, which also occur inside longer ones. Digits may touch them. */
export const wholeWord = (...words: string[]): string => `(?<![A-Z])${anyOf(...words)}(?![A-Z])`;

export const CLOCK = raw`\d\d?:\d\d`;

/** Stands in for each character of a date that has been found, so that no later shape reads it again. */
export const CLAIMED = '\ue00f';

/** Every position at which a global pattern matches, overlaps included. */
export function placesOf(pattern: RegExp, text: string): number[] {
  const places: number[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    places.push(match.index);
    pattern.lastIndex = match.index + 1;
  }
  return places;
}

/** The match of a sticky pattern at exactly that position. */
export function matchAt(pattern: RegExp, text: string, position: number): RegExpExecArray | null {
  pattern.lastIndex = position;
  return pattern.exec(text);
}
