import { useNavigation } from '@react-navigation/native';
import { useAdapters } from '../../context/adapters';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useHousehold } from '../../hooks/useHousehold';
import { useLoaded } from '../../hooks/useLoaded';
import { useSignal } from '../../hooks/useSignal';
import { Panel } from '../base/Panel';
import { SwitchRow } from '../base/SwitchRow';
import { SettingsCard } from './SettingsCard';
import { SettingsSection } from './SettingsSection';

export function SecuritySettings() {
  const { t } = useWording();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { lock } = useServices();
  const pin = useSignal(lock.pin.state);
  const { hideNames, lastSeenAt } = useHousehold(({ settings }) => settings);
  // Asked again at each resume, since a finger may have been enrolled meanwhile.
  const { value: hasBiometrics } = useLoaded(useAdapters().security.hasBiometrics, lastSeenAt);

  return (
    <SettingsSection title={t('settings.security')}>
      {pin ? (
        <>
          <SettingsCard
            glyph="password"
            label={t('pin.change')}
            onPress={() => navigation.navigate('Pin', { task: 'change' })}
          />
          <SettingsCard
            glyph="lock-open"
            label={t('pin.remove')}
            onPress={() => navigation.navigate('Pin', { task: 'remove' })}
          />
          <Panel>
            <SwitchRow
              label={t('pin.hideNames')}
              hint={t('pin.hideNamesHint')}
              value={hideNames}
              onChange={(isOn) => attempt(() => lock.hideNames(isOn))}
            />
            {hasBiometrics && (
              <SwitchRow
                label={t('lock.biometrics')}
                value={pin.usesBiometrics}
                onChange={(isOn) => attempt(() => lock.pin.allowBiometrics(isOn))}
              />
            )}
          </Panel>
        </>
      ) : (
        <SettingsCard
          glyph="lock"
          label={t('pin.set')}
          detail={t('pin.setHint')}
          onPress={() => navigation.navigate('Pin', { task: 'set' })}
        />
      )}
      <SettingsCard
        glyph="privacy-tip"
        label={t('privacy.title')}
        detail={t('privacy.hint')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SettingsSection>
  );
}
