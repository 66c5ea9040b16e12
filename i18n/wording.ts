import type { TFunction } from 'i18next';
import { memoize } from '../rules/memoize';
import type { Language } from '../rules/settings';
import { createFormats, type Formats } from './formats';
import { translator } from './translator';

/** Strings and formats in one language. It needs no React, so notifications and widgets use it too. */
export interface Wording {
  language: Language;
  t: TFunction;
  format: Formats;
}

export const wordingFor = memoize((language: Language): Wording => {
  const t = translator.getFixedT(language);
  return { language, t, format: createFormats(language, t) };
});
