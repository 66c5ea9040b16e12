import type { Settings } from './settings';

const FEWEST_ITEMS = 5;
const PATIENCE_MS = 30 * 24 * 3_600_000;

/** Dismissing the nudge quiets it for as long again. */
export function isBackupDue(
  itemCount: number,
  { unbackedSince, backupNudgeDismissedAt }: Settings,
  now: number,
): boolean {
  if (itemCount < FEWEST_ITEMS || unbackedSince === null) return false;
  return now - Math.max(unbackedSince, backupNudgeDismissedAt ?? 0) >= PATIENCE_MS;
}
