import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useHousehold } from '../../hooks/useHousehold';
import { wordingFor } from '../../i18n/wording';
import { LANGUAGES } from '../../rules/settings';
import { Chip } from '../base/Chip';
import { layout } from '../base/layout';
import { Panel } from '../base/Panel';
import { SettingsSection } from './SettingsSection';

export function LanguageSettings() {
  const { t } = useWording();
  const { store } = useServices();
  const attempt = useAttempt();
  const chosen = useHousehold(({ settings }) => settings.language);
  return (
    <SettingsSection title={t('settings.language')}>
      <Panel role="radiogroup" aria-label={t('settings.language')} style={layout.wrap}>
        {(['system', ...LANGUAGES] as const).map((language) => (
          <Chip
            key={language}
            label={
              language === 'system'
                ? t('settings.systemLanguage')
                : wordingFor(language).t('settings.ownName')
            }
            chosen={language === chosen}
            onPress={() => attempt(() => store.changeSettings({ language }))}
          />
        ))}
      </Panel>
    </SettingsSection>
  );
}
