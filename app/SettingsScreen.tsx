import { Page } from '../components/base/Page';
import { TabScreen } from '../components/base/TabScreen';
import { DataSettings } from '../components/settings/DataSettings';
import { LanguageSettings } from '../components/settings/LanguageSettings';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { SecuritySettings } from '../components/settings/SecuritySettings';
import { useWording } from '../context/wording';

export function SettingsScreen() {
  const { t } = useWording();
  return (
    <TabScreen title={t('tabs.Settings')}>
      <Page>
        <LanguageSettings />
        <ReminderSettings />
        <SecuritySettings />
        <DataSettings />
      </Page>
    </TabScreen>
  );
}
