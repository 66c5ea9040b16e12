import { useWording } from '../../context/wording';
import { useSoleAttempt } from '../../hooks/useTask';
import { Disc } from '../base/Disc';
import { Explainer } from '../base/Explainer';
import { Page } from '../base/Page';
import { StackScreen } from '../base/StackScreen';

interface Props<Picked> {
  screenTitle: string;
  title: string;
  reason: string;
  pick: () => Promise<Picked | null>;
  onPicked: (picked: Picked) => void;
}

export function RefusedFile<Picked>({ screenTitle, title, reason, pick, onPicked }: Props<Picked>) {
  const { t } = useWording();
  const run = useSoleAttempt();
  async function pickAnother() {
    const picked = await pick();
    if (picked) onPicked(picked);
  }
  return (
    <StackScreen title={screenTitle}>
      <Page>
        <Explainer
          drawing={<Disc glyph="file-present" tone="amber" size={112} />}
          title={title}
          text={reason}
          button={{ label: t('common.anotherFile'), onPress: () => run(pickAnother) }}
        />
      </Page>
    </StackScreen>
  );
}
