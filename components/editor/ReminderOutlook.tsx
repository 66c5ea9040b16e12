import { useWording } from '../../context/wording';
import { useWallNow } from '../../hooks/useWallNow';
import type { Draft } from '../../rules/draft';
import { draftReminderDays } from '../../rules/draftReminders';
import { LIMITS } from '../../rules/item';
import { Note } from '../base/Note';
import { WarningRow } from '../base/WarningRow';

/** When the draft's reminders would fire, or that none would. */
export function ReminderOutlook({
  draft,
  onOffsetsChange,
}: {
  draft: Draft;
  onOffsetsChange: (offsets: number[]) => void;
}) {
  const { t, format } = useWording();
  const now = useWallNow();
  const days = draftReminderDays(draft, now);
  if (!days) return null;
  if (days.length > 0) {
    return (
      <Note>
        {t('editor.willRemind', {
          days: days.map(format.day).join(', '),
          time: format.time(draft.reminderTime),
        })}
      </Note>
    );
  }

  const withTheDay = [...draft.offsets.filter((offset) => offset > 0), 0].slice(-LIMITS.offsets);
  const wouldHelp = Boolean(draftReminderDays({ ...draft, offsets: withTheDay }, now)?.length);
  return (
    <WarningRow
      glyph="notifications-off"
      text={t('editor.noReminder')}
      fix={
        wouldHelp
          ? { pill: true, label: t('editor.remindOnTheDay'), onPress: () => onOffsetsChange(withTheDay) }
          : undefined
      }
    />
  );
}
