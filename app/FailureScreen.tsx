import { Disc } from '../components/base/Disc';
import { Explainer } from '../components/base/Explainer';
import { Page } from '../components/base/Page';
import { Screen } from '../components/base/Screen';
import { Wash } from '../components/base/Wash';
import { useWording } from '../context/wording';

export function FailureScreen({ kind, onRetry }: { kind: 'open' | 'newer' | 'crash'; onRetry: () => void }) {
  const { t } = useWording();
  return (
    <Screen ground={<Wash />}>
      <Page>
        <Explainer
          drawing={<Disc glyph={kind === 'newer' ? 'system-update' : 'healing'} tone="amber" size={112} />}
          title={t(`failure.${kind}.title`)}
          text={t(`failure.${kind}.text`)}
          button={{ label: t(kind === 'crash' ? 'failure.goHome' : 'common.tryAgain'), onPress: onRetry }}
        />
      </Page>
    </Screen>
  );
}
