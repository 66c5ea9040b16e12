import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useHousehold } from '../../hooks/useHousehold';
import type { Preferences } from '../../rules/settings';
import { Panel } from '../base/Panel';
import { CurrencyDialog } from '../money/CurrencyDialog';
import { ReminderChoices } from '../reminders/ReminderChoices';
import { PermissionCard } from './PermissionCard';
import { SettingsCard } from './SettingsCard';
import { SettingsSection } from './SettingsSection';

export function ReminderSettings() {
  const { t } = useWording();
  const navigation = useNavigation();
  const { store } = useServices();
  const attempt = useAttempt();
  const { defaultOffsets, defaultTime, defaultCurrency } = useHousehold(({ settings }) => settings);
  const [isChoosingCurrency, setChoosingCurrency] = useState(false);
  const prefer = (changes: Partial<Preferences>) => attempt(() => store.changeSettings(changes));
  return (
    <SettingsSection title={t('settings.reminders')}>
      <PermissionCard />
      <SettingsCard
        glyph="fact-check"
        label={t('check.title')}
        detail={t('check.hint')}
        onPress={() => navigation.navigate('ReminderCheck')}
      />
      <Panel>
        <ReminderChoices
          label={t('settings.defaults')}
          offsets={defaultOffsets}
          time={defaultTime}
          onOffsetsChange={(offsets) => prefer({ defaultOffsets: offsets })}
          onTimeChange={(time) => prefer({ defaultTime: time })}
        />
      </Panel>
      <SettingsCard
        glyph="payments"
        label={t('settings.defaultCurrency')}
        detail={defaultCurrency}
        onPress={() => setChoosingCurrency(true)}
      />
      {isChoosingCurrency && (
        <CurrencyDialog
          currency={defaultCurrency}
          onChoose={(currency) => prefer({ defaultCurrency: currency })}
          onClose={() => setChoosingCurrency(false)}
        />
      )}
    </SettingsSection>
  );
}
