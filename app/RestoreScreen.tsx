import { useState } from 'react';
import { Button } from '../components/base/Button';
import { Dialog } from '../components/base/Dialog';
import { Fact } from '../components/base/Fact';
import { Note } from '../components/base/Note';
import { Page } from '../components/base/Page';
import { Panel } from '../components/base/Panel';
import { Point } from '../components/base/Point';
import { StackScreen } from '../components/base/StackScreen';
import { Working } from '../components/base/Working';
import { PassphraseField } from '../components/files/PassphraseField';
import { RefusedFile } from '../components/files/RefusedFile';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useItems } from '../hooks/useHousehold';
import { useTask } from '../hooks/useTask';
import { MAX_BACKUP_MB } from '../services/backup/backups';
import type { BackupContents } from '../services/backup/contents';
import type { Envelope } from '../services/backup/envelope';
import { goHome, type ScreenProps } from './routes';

function RestoreForm({
  name,
  envelope,
  onRestored,
}: {
  name: string;
  envelope: Envelope;
  onRestored: () => void;
}) {
  const { t } = useWording();
  const { backups } = useServices();
  const { busy, run } = useTask();
  const itemsNow = useItems().length;
  const [passphrase, setPassphrase] = useState('');
  const [hasFailed, setFailed] = useState(false);
  const [contents, setContents] = useState<BackupContents | null>(null);

  const decrypt = () =>
    run(async () => {
      setFailed(false);
      const opened = await backups.open(envelope, passphrase);
      setFailed(!opened);
      setContents(opened);
    });

  return (
    <StackScreen
      title={t('restore.title')}
      footer={<Button label={t('restore.open')} disabled={busy} onPress={decrypt} />}
    >
      <Page>
        <Panel>
          <Point glyph="file-present" label={name} />
          <PassphraseField
            autoFocus
            label={t('backup.passphrase')}
            value={passphrase}
            onChangeText={setPassphrase}
            onSubmitEditing={decrypt}
            error={hasFailed && t('restore.cannotDecrypt')}
          />
          {busy ? (
            <Working label={t('restore.working')} />
          ) : (
            <Note>{t(hasFailed ? 'restore.whyNot' : 'restore.nothingYet')}</Note>
          )}
        </Panel>
      </Page>
      {contents && (
        <Dialog
          title={t('restore.question')}
          text={itemsNow > 0 ? t('restore.willReplace', { count: itemsNow }) : undefined}
          confirm={{
            kind: itemsNow > 0 ? 'danger' : 'filled',
            label: t('restore.title'),
            busy,
            onPress: () => run(() => backups.restore(contents).then(onRestored)),
          }}
          onClose={() => setContents(null)}
        >
          {(['items', 'renewals', 'budgets'] as const).map((part) => (
            <Fact key={part} label={t(`restore.count.${part}`)} value={contents[part].length} />
          ))}
        </Dialog>
      )}
    </StackScreen>
  );
}

export function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>) {
  const { t } = useWording();
  const { backups } = useServices();
  const { name, envelope, refusal } = route.params.picked;
  if (envelope) return <RestoreForm name={name} envelope={envelope} onRestored={() => goHome(navigation)} />;
  return (
    <RefusedFile
      screenTitle={t('restore.title')}
      title={t(refusal === 'newer' ? 'failure.newer.title' : 'restore.cannotDecrypt')}
      reason={t(`restore.refusal.${refusal}`, { max: MAX_BACKUP_MB })}
      pick={backups.pick}
      onPicked={(picked) => navigation.setParams({ picked })}
    />
  );
}
