import { useAdapters } from '../../context/adapters';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useSignal } from '../../hooks/useSignal';
import { Button } from '../base/Button';
import { Panel } from '../base/Panel';
import { Point } from '../base/Point';

export function PermissionCard() {
  const { t } = useWording();
  const attempt = useAttempt();
  const { android } = useAdapters().system;
  const { reminders } = useServices();
  const { permission } = useSignal(reminders.state);
  if (!permission) return null;
  const isOn = permission === 'granted';
  return (
    <Panel>
      <Point
        glyph={isOn ? 'notifications-active' : 'notifications-off'}
        tone={isOn ? 'green' : 'amber'}
        label={t('permission.label')}
        detail={t(`permission.state.${isOn && android ? 'channelOn' : permission}`)}
      />
      {!isOn && (
        <Button small label={t('permission.turnOn')} onPress={() => attempt(reminders.fixPermission)} />
      )}
    </Panel>
  );
}
