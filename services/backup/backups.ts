import { timeOfWall } from '../../rules/wallTime';
import type { Adapters } from '../adapters';
import type { Core } from '../core';
import { MEGABYTE, type OutgoingFile } from '../files';
import { wallNow } from '../surroundings';
import { type BackupContents, readContents, writeContents } from './contents';
import { type Envelope, NewerBackupError, readEnvelope, seal, unseal } from './envelope';

export const MIN_PASSPHRASE = 8;
export const MAX_BACKUP_MB = 200;

export const isLongEnough = (passphrase: string): boolean =>
  [...passphrase.normalize('NFC')].length >= MIN_PASSPHRASE;

export type PickedBackup = { name: string } & (
  | { envelope: Envelope; refusal?: undefined }
  | { envelope?: undefined; refusal: 'tooLarge' | 'newer' | 'notABackup' }
);

export function createBackups(
  { store, today, items }: Core,
  { files, cryptography, scheduler, clock, system }: Adapters,
) {
  async function encrypted(passphrase: string): Promise<OutgoingFile> {
    if (!isLongEnough(passphrase)) throw new Error('The passphrase is too short');
    const text = await seal(
      cryptography,
      store.database((sql) => writeContents(sql, store.household.get().settings)),
      passphrase,
    );
    if (text.length > MAX_BACKUP_MB * MEGABYTE) throw new Error('The backup would be too large to restore');
    // The time too, since iOS refuses a name that the folder already has.
    const time = timeOfWall(wallNow(clock)).replace(':', '');
    return { name: `dinbaki-backup-${today.get()}-${time}.json`, mimeType: 'application/json', text };
  }

  return {
    /** Resolves to false if the user cancels. */
    async save(passphrase: string): Promise<boolean> {
      const before = store.household.get();
      const file = await encrypted(passphrase);
      const readBack = await files.save(file);
      if (readBack === null) return false;
      if (readBack !== file.text) throw new Error('The saved backup does not read back as it was written');
      await store.commit((now) => {
        const holdsEverything = now.items === before.items && now.budgets === before.budgets;
        return {
          settings: { lastBackupAt: clock.now(), unbackedSince: holdsEverything ? null : clock.now() },
        };
      });
      return true;
    },

    /** Does not count as a backup made, since a share sheet never says whether the file went anywhere. */
    share: async (passphrase: string) => files.share(await encrypted(passphrase)),

    /** Null if the user cancels. */
    async pick(): Promise<PickedBackup | null> {
      const picked = await files.pick(MAX_BACKUP_MB * MEGABYTE);
      if (!picked) return null;
      const { name, bytes } = picked;
      try {
        return bytes ? { name, envelope: readEnvelope(bytes) } : { name, refusal: 'tooLarge' };
      } catch (error) {
        return { name, refusal: error instanceof NewerBackupError ? 'newer' : 'notABackup' };
      }
    },

    /** Null stands for "Cannot decrypt": a wrong passphrase and a damaged file cannot be told apart. */
    open: (envelope: Envelope, passphrase: string): Promise<BackupContents | null> =>
      unseal(cryptography, envelope, passphrase).then(readContents, () => null),

    async restore(contents: BackupContents) {
      await store.commit(() => ({
        clearItems: true,
        putItems: contents.items,
        putRenewals: contents.renewals,
        budgets: contents.budgets,
        settings: { ...contents.settings, unbackedSince: null },
      }));
      // The restore stands even if these fail.
      await scheduler.dismissAll().catch(system.logError);
      await items.rollAutomaticRenewals().catch(system.logError);
    },
  };
}
