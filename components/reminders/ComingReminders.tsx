import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useSignal } from '../../hooks/useSignal';
import { useWallNow } from '../../hooks/useWallNow';
import type { Item } from '../../rules/item';
import { MAX_PENDING, planReminders, type Reminder, reminderId } from '../../rules/reminderPlan';
import { FirstFew } from '../base/FirstFew';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Panel } from '../base/Panel';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';

export function ComingReminders({ item }: { item: Item }) {
  const { t, format } = useWording();
  const { planned, unarmed, firstQueued } = useSignal(useServices().reminders.state);
  const { reminders } = planReminders([item], useWallNow(), MAX_PENDING);
  const plannedIds = planned.map(reminderId);
  const isQueued = (reminder: Reminder) =>
    firstQueued !== null && reminder.wall >= firstQueued && !plannedIds.includes(reminderId(reminder));

  const remark = (reminder: Reminder) => {
    if (isQueued(reminder)) return <Pill label={t('detail.queued')} tone="grey" />;
    if (unarmed.includes(reminderId(reminder))) return <Pill label={t('detail.unarmed')} tone="amber" />;
    return (
      <Note>
        {item.offsets.includes(reminder.offsetDays)
          ? format.offset(reminder.offsetDays)
          : t('detail.snoozed')}
      </Note>
    );
  };

  return (
    <Panel title={t('detail.reminders')} style={layout.stack}>
      {reminders.length === 0 && <Note>{t('detail.noReminders')}</Note>}
      <FirstFew of={reminders}>
        {(reminder) => (
          <View key={reminderId(reminder)} style={layout.spread}>
            <Text>{format.moment(reminder.wall)}</Text>
            {remark(reminder)}
          </View>
        )}
      </FirstFew>
      {reminders.some(isQueued) && <Note>{t('detail.queuedHint', { max: MAX_PENDING })}</Note>}
    </Panel>
  );
}
