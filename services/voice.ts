import { type Wording, wordingFor } from '../i18n/wording';
import { memoize } from '../rules/memoize';
import type { Language } from '../rules/settings';

export interface Voice extends Wording {
  hideNames: boolean;
}

/** The same object for the same choices, so that a signal of it changes only when they do. */
export const voiceFor = memoize((language: Language) =>
  memoize((hideNames: boolean): Voice => ({ ...wordingFor(language), hideNames })),
);
