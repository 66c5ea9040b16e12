import { useState } from 'react';
import { Note } from '../components/base/Note';
import { Page } from '../components/base/Page';
import { StackScreen } from '../components/base/StackScreen';
import { PinEntry } from '../components/lock/PinEntry';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import type { ScreenProps } from './routes';

type Step = { ask: 'current' | 'choose' } | { ask: 'repeat'; chosen: string };

export function PinScreen({ navigation, route }: ScreenProps<'Pin'>) {
  const { task } = route.params;
  const { t } = useWording();
  const { lock } = useServices();
  const [step, setStep] = useState<Step>({ ask: task === 'set' ? 'choose' : 'current' });

  async function submit(pin: string): Promise<string | undefined> {
    if (step.ask === 'repeat') {
      if (pin !== step.chosen) {
        setStep({ ask: 'choose' });
        return t('pin.mismatch');
      }
      await lock.setPin(pin);
      navigation.popToTop();
    } else if (step.ask === 'choose') {
      setStep({ ask: 'repeat', chosen: pin });
    } else if (!(await lock.pin.check(pin))) {
      return t('pin.wrong');
    } else if (task === 'change') {
      setStep({ ask: 'choose' });
    } else {
      await lock.removePin();
      navigation.popToTop();
    }
  }

  return (
    <StackScreen title={t(`pin.${task}`)}>
      <Page>
        <PinEntry prompt={t(`pin.${step.ask}`)} onSubmit={submit} />
        {task !== 'remove' && <Note centred>{t('pin.keepIt')}</Note>}
      </Page>
    </StackScreen>
  );
}
