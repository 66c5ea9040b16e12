import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useHousehold } from '../../hooks/useHousehold';
import { useSoleAttempt } from '../../hooks/useTask';
import type { ExportFormat } from '../../services/exchange';
import { Dialog } from '../base/Dialog';
import { EraseDialog } from './EraseDialog';
import { SettingsCard } from './SettingsCard';
import { SettingsSection } from './SettingsSection';

export function DataSettings() {
  const { t } = useWording();
  const navigation = useNavigation();
  const { backups, exchange } = useServices();
  const run = useSoleAttempt();
  const formatDayOf = useDayFormat();
  const lastBackupAt = useHousehold(({ settings }) => settings.lastBackupAt);
  const [emptyExport, setEmptyExport] = useState<ExportFormat | null>(null);
  const [isErasing, setErasing] = useState(false);

  async function restore() {
    const picked = await backups.pick();
    if (picked) navigation.navigate('Restore', { picked });
  }

  async function importCsv() {
    const picked = await exchange.pickSheet();
    if (picked) navigation.navigate('Import', { picked });
  }

  const exportAs = (format: ExportFormat) =>
    run(async () => {
      if (!(await exchange.exportAs(format))) setEmptyExport(format);
    });

  return (
    <SettingsSection title={t('settings.data')}>
      <SettingsCard
        glyph="save"
        label={t('backup.title')}
        detail={
          lastBackupAt === null ? t('backup.never') : t('backup.last', { date: formatDayOf(lastBackupAt) })
        }
        onPress={() => navigation.navigate('Backup')}
      />
      <SettingsCard
        glyph="settings-backup-restore"
        label={t('restore.title')}
        detail={t('restore.hint')}
        onPress={() => run(restore)}
      />
      <SettingsCard
        glyph="playlist-add"
        label={t('import.title')}
        detail={t('import.hint')}
        onPress={() => run(importCsv)}
      />
      <SettingsCard
        glyph="table-chart"
        label={t('export.csv.title')}
        detail={t('export.csv.hint')}
        onPress={() => exportAs('csv')}
      />
      <SettingsCard
        glyph="event"
        label={t('export.ics.title')}
        detail={t('export.ics.hint')}
        onPress={() => exportAs('ics')}
      />
      <SettingsCard
        glyph="delete-forever"
        tone="red"
        label={t('erase.title')}
        onPress={() => setErasing(true)}
      />
      {emptyExport && (
        <Dialog
          title={t('export.nothing')}
          text={t(`export.${emptyExport}.empty`)}
          closeLabel={t('common.close')}
          onClose={() => setEmptyExport(null)}
        />
      )}
      {isErasing && <EraseDialog onClose={() => setErasing(false)} />}
    </SettingsSection>
  );
}
