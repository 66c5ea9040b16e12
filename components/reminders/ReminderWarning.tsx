import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useSignal } from '../../hooks/useSignal';
import { WarningRow } from '../base/WarningRow';

export function RefusalWarning() {
  const { t } = useWording();
  const { reminders } = useServices();
  return (
    <WarningRow
      glyph="notification-important"
      text={t('permission.failed')}
      fix={{ label: t('common.tryAgain'), onPress: reminders.rearm }}
    />
  );
}

/** Shows only while reminders cannot reach the user. */
export function ReminderWarning() {
  const { t } = useWording();
  const attempt = useAttempt();
  const { reminders } = useServices();
  const { permission, failed, planned } = useSignal(reminders.state);
  // Nobody is warned before their first Save, which is when the system asks.
  const isOff =
    permission === 'askable' ? planned.length > 0 : permission !== null && permission !== 'granted';

  if (!isOff) return failed && <RefusalWarning />;
  return (
    <WarningRow
      glyph="notifications-off"
      text={t('permission.off')}
      fix={{ label: t('permission.turnOn'), onPress: () => attempt(reminders.fixPermission) }}
    />
  );
}
