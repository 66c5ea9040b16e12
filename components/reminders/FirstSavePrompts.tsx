import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/adapters';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useHousehold } from '../../hooks/useHousehold';
import { Dialog } from '../base/Dialog';

/** Asks for permissions once there is an item to be reminded of, whether it was saved, imported or restored. */
export function FirstSavePrompts() {
  const { t } = useWording();
  const { android, logError } = useAdapters().system;
  const { store, reminders } = useServices();
  const attempt = useAttempt();
  const isTimeToAsk = useHousehold(({ items, settings }) => items.length > 0 && !settings.permissionsAsked);
  const [explainsAlarms, setExplainsAlarms] = useState(false);

  useEffect(() => {
    if (!isTimeToAsk) return;
    // The item is already saved, and Home's warning covers a prompt that failed.
    reminders
      .askPermission()
      .then(() => store.changeSettings({ permissionsAsked: true }))
      .then(() =>
        setExplainsAlarms(
          android?.withholdsExactAlarms === true && reminders.state.get().permission === 'granted',
        ),
      )
      .catch(logError);
  }, [isTimeToAsk, reminders, store, android, logError]);

  if (!explainsAlarms || !android) return null;
  const openSettings = () => {
    setExplainsAlarms(false);
    void attempt(() => android.open('exactAlarms'));
  };
  return (
    <Dialog
      title={t('permission.exactTitle')}
      text={t('permission.exactText')}
      closeLabel={t('common.notNow')}
      onClose={() => setExplainsAlarms(false)}
      confirm={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
