import { View } from 'react-native';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useSignal } from '../../hooks/useSignal';
import { Button } from '../base/Button';
import { Disc } from '../base/Disc';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Panel } from '../base/Panel';
import { Text } from '../base/Text';

export function PermissionCard() {
  const { t } = useWording();
  const attempt = useAttempt();
  const { reminders } = useServices();
  const { permission } = useSignal(reminders.state);
  if (!permission) return null;
  const isOn = permission === 'granted';
  return (
    <Panel>
      <View style={layout.roomyRow}>
        <Disc glyph={isOn ? 'notifications-active' : 'notifications-off'} tone={isOn ? 'green' : 'amber'} />
        <View style={layout.fill}>
          <Text variant="emphasis">{t('permission.label')}</Text>
          <Note>{t(`permission.state.${permission}`)}</Note>
        </View>
      </View>
      {!isOn && (
        <Button small label={t('permission.turnOn')} onPress={() => attempt(reminders.fixPermission)} />
      )}
    </Panel>
  );
}
