import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { translator } from '../i18n/translator';
import { type Wording, wordingFor } from '../i18n/wording';
import type { Language } from '../rules/settings';
import { requiredContext } from './requiredContext';

const [WordingContext, useWording] = requiredContext<Wording>('Wording');
export { useWording };

export function WordingProvider({ language, children }: { language: Language; children: ReactNode }) {
  const { t } = useTranslation('translation', { i18n: translator, lng: language });
  const wording = useMemo(() => ({ ...wordingFor(language), t }), [language, t]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}
