import { useState } from 'react';
import { Button } from '../components/base/Button';
import { Disc } from '../components/base/Disc';
import { Explainer } from '../components/base/Explainer';
import { Link } from '../components/base/Link';
import { Note } from '../components/base/Note';
import { Page } from '../components/base/Page';
import { Panel } from '../components/base/Panel';
import { StackScreen } from '../components/base/StackScreen';
import { Text } from '../components/base/Text';
import { Working } from '../components/base/Working';
import { PassphraseField } from '../components/files/PassphraseField';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useTask } from '../hooks/useTask';
import { isLongEnough, MIN_PASSPHRASE } from '../services/backup/backups';
import type { ScreenProps } from './routes';

function BackupForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useWording();
  const { backups } = useServices();
  const { busy, run } = useTask();
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const isShort = !isLongEnough(passphrase);
  const differs = passphrase.normalize('NFC') !== repeated.normalize('NFC');
  const lengthRule = t('backup.length', { min: MIN_PASSPHRASE });

  const ifValid = (action: () => Promise<void>) => () => {
    setShowsErrors(true);
    if (!isShort && !differs) void run(action);
  };
  const save = ifValid(async () => {
    if (await backups.save(passphrase)) onSaved();
  });

  return (
    <StackScreen
      title={t('backup.title')}
      footer={<Button label={t('backup.save')} disabled={busy} onPress={save} />}
    >
      <Page>
        <Text ink="quiet">{t('backup.why')}</Text>
        <Panel>
          <PassphraseField
            label={t('backup.passphrase')}
            value={passphrase}
            onChangeText={setPassphrase}
            hint={lengthRule}
            error={showsErrors && isShort && lengthRule}
          />
          <PassphraseField
            label={t('backup.repeat')}
            value={repeated}
            onChangeText={setRepeated}
            onSubmitEditing={save}
            hint={t('backup.keepIt')}
            error={showsErrors && differs && t('backup.mismatch')}
          />
          {busy && <Working label={t('backup.working')} />}
        </Panel>
        <Link label={t('backup.share')} onPress={ifValid(() => backups.share(passphrase))} />
        <Note centred>{t('backup.shareHint')}</Note>
      </Page>
    </StackScreen>
  );
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useWording();
  const [isSaved, setSaved] = useState(false);
  if (!isSaved) return <BackupForm onSaved={() => setSaved(true)} />;
  return (
    <StackScreen title={t('backup.title')}>
      <Page>
        <Explainer
          drawing={<Disc glyph="check" tone="green" size={112} />}
          title={t('backup.savedTitle')}
          text={t('backup.savedText')}
          button={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      </Page>
    </StackScreen>
  );
}
