import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../components/base/Dialog';
import { Explainer } from '../components/base/Explainer';
import { IconButton } from '../components/base/IconButton';
import { layout } from '../components/base/layout';
import { Link } from '../components/base/Link';
import { Page } from '../components/base/Page';
import { Screen } from '../components/base/Screen';
import { Wash } from '../components/base/Wash';
import { Padlock } from '../components/drawings/Padlock';
import { PinEntry } from '../components/lock/PinEntry';
import { EraseDialog } from '../components/settings/EraseDialog';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useSignal } from '../hooks/useSignal';
import { useSoleAttempt } from '../hooks/useTask';

export function LockScreen({ isUnreadable }: { isUnreadable: boolean }) {
  const { t } = useWording();
  const { lock, arrivals } = useServices();
  const isActionWaiting = useSignal(arrivals.waiting).some(({ act }) => act);
  const run = useSoleAttempt();
  const usesBiometrics = useSignal(lock.pin.state)?.usesBiometrics;
  const [dialog, setDialog] = useState<'forgot' | 'erase' | null>(null);
  const close = () => setDialog(null);

  return (
    <Screen ground={<Wash circles />}>
      <Page>
        {isUnreadable ? (
          <Explainer
            drawing={<Padlock />}
            title={t('lock.unreadableTitle')}
            text={t('lock.unreadableText')}
            button={{ label: t('common.tryAgain'), onPress: lock.load }}
          />
        ) : (
          <PinEntry
            prompt={t(isActionWaiting ? 'pin.enterToFinish' : 'pin.enter')}
            onSubmit={async (pin) => ((await lock.unlock(pin)) ? undefined : t('pin.wrong'))}
          />
        )}
        <View style={[layout.wrap, layout.centre]}>
          {usesBiometrics && (
            <IconButton
              filled
              glyph="fingerprint"
              label={t('lock.biometrics')}
              onPress={() => run(lock.unlockWithBiometrics)}
            />
          )}
          <Link label={t('lock.forgot')} onPress={() => setDialog('forgot')} />
        </View>
      </Page>
      {dialog === 'forgot' && (
        <Dialog
          title={t('lock.forgot')}
          text={t('lock.forgotText')}
          confirm={{ kind: 'danger', label: t('erase.title'), onPress: () => setDialog('erase') }}
          onClose={close}
        />
      )}
      {dialog === 'erase' && <EraseDialog onClose={close} />}
    </Screen>
  );
}
