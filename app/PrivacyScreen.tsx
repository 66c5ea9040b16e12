import { Explainer } from '../components/base/Explainer';
import { Page } from '../components/base/Page';
import { Panel } from '../components/base/Panel';
import { Point } from '../components/base/Point';
import { StackScreen } from '../components/base/StackScreen';
import { Padlock } from '../components/drawings/Padlock';
import { useWording } from '../context/wording';

const TOPICS = [
  ['items', 'smartphone'],
  ['pin', 'lock'],
  ['notices', 'notifications'],
  ['photos', 'photo-camera'],
  ['files', 'folder'],
] as const;

export function PrivacyScreen() {
  const { t } = useWording();
  return (
    <StackScreen title={t('privacy.title')}>
      <Page>
        <Explainer
          drawing={<Padlock width={140} />}
          title={t('privacy.headline')}
          text={t('privacy.summary')}
        />
        {TOPICS.map(([topic, glyph]) => (
          <Panel key={topic}>
            <Point glyph={glyph} label={t(`privacy.${topic}.title`)} detail={t(`privacy.${topic}.text`)} />
          </Panel>
        ))}
      </Page>
    </StackScreen>
  );
}
