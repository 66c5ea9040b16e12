import { Page } from '../components/base/Page';
import { TabScreen } from '../components/base/TabScreen';
import { LanguageSettings } from '../components/settings/LanguageSettings';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { useWording } from '../context/wording';

export function SettingsScreen() {
  const { t } = useWording();
  return (
    <TabScreen title={t('tabs.Settings')}>
      <Page>
        <LanguageSettings />
        <ReminderSettings />
      </Page>
    </TabScreen>
  );
}
