import { useIsFocused } from '@react-navigation/native';
import { ButtonRow } from '../components/base/ButtonRow';
import { Explainer } from '../components/base/Explainer';
import { Link } from '../components/base/Link';
import { Page } from '../components/base/Page';
import { StackScreen } from '../components/base/StackScreen';
import { FramedReceipt } from '../components/drawings/FramedReceipt';
import { Aiming } from '../components/scan/Aiming';
import { FoundDates } from '../components/scan/FoundDates';
import { useAdapters } from '../context/adapters';
import { useAttempt } from '../context/attempt';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useScan } from '../hooks/useScan';
import { useSignal } from '../hooks/useSignal';
import type { Day } from '../rules/day';
import type { ScreenProps } from './routes';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { t, format } = useWording();
  const { system } = useAdapters();
  const attempt = useAttempt();
  const { access, stage, shoot, fail, retake } = useScan();
  const gate = useSignal(useServices().lock.gate);
  const isInSight = useIsFocused() && gate === 'open';

  const fill = (scanned: Day) => navigation.popTo(route.params.returnTo, { scanned }, { merge: true });
  const typeInstead = { label: t('scan.typeInstead'), onPress: navigation.goBack };
  const again = { label: t('scan.retake'), onPress: retake };
  const explain = (state: 'asking' | 'refused' | 'nothing' | 'failed', button?: typeof again) => (
    <Explainer
      drawing={<FramedReceipt />}
      title={t(`scan.${state}.title`)}
      text={t(`scan.${state}.text`)}
      button={button}
      link={typeInstead}
    />
  );

  const found = stage.name === 'read' && stage.reading.dates.length > 0 ? stage.reading : null;
  const chosen = found?.chosen;

  function body() {
    if (found) return <FoundDates {...found} onUse={fill} />;
    if (stage.name === 'read') return explain('nothing', again);
    if (stage.name === 'failed') return explain('failed', { ...again, label: t('common.tryAgain') });
    if (access === 'askable') return explain('asking');
    if (access === 'denied')
      return explain('refused', {
        label: t('common.openSettings'),
        onPress: () => attempt(system.openAppSettings),
      });
    // The camera must not run on behind the lock or another screen.
    if (!access || !isInSight) return null;
    return (
      <>
        <Aiming isReading={stage.name === 'reading'} onShoot={shoot} onFailure={fail} />
        <Link {...typeInstead} />
      </>
    );
  }

  return (
    <StackScreen
      title={t('scan.title')}
      footer={
        found && (
          <ButtonRow
            buttons={[
              { kind: 'outlined', ...again },
              chosen
                ? { label: t('dates.use', { date: format.day(chosen) }), onPress: () => fill(chosen) }
                : false,
            ]}
          />
        )
      }
    >
      <Page>{body()}</Page>
    </StackScreen>
  );
}
