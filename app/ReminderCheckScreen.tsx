import { useState } from 'react';
import { Button } from '../components/base/Button';
import { Note } from '../components/base/Note';
import { Page } from '../components/base/Page';
import { Panel } from '../components/base/Panel';
import { Point } from '../components/base/Point';
import { StackScreen } from '../components/base/StackScreen';
import { RefusalWarning } from '../components/reminders/ReminderWarning';
import { PermissionCard } from '../components/settings/PermissionCard';
import { SettingsCard } from '../components/settings/SettingsCard';
import { SettingsSection } from '../components/settings/SettingsSection';
import type { Glyph } from '../constants/glyphs';
import { useAdapters } from '../context/adapters';
import { useAttempt } from '../context/attempt';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useSignal } from '../hooks/useSignal';
import { useWallNow } from '../hooks/useWallNow';
import { reminderId } from '../rules/reminderPlan';
import { dayOfWall } from '../rules/wallTime';
import type { AndroidPage } from '../services/phone';
import { TEST_DELAY_SECONDS } from '../services/reminders/reminders';

const PAGE_GLYPHS: Record<AndroidPage, Glyph> = {
  exactAlarms: 'alarm-on',
  batterySaver: 'battery-saver',
  unusedApps: 'pause-circle',
};

export function ReminderCheckScreen() {
  const { t, format } = useWording();
  const { android } = useAdapters().system;
  const { reminders } = useServices();
  const attempt = useAttempt();
  const now = useWallNow();
  const { permission, planned, unarmed, firstQueued, failed } = useSignal(reminders.state);
  const [isTestSent, setTestSent] = useState(false);
  const armed = planned.filter((reminder) => reminder.wall > now && !unarmed.includes(reminderId(reminder)));
  const [next] = armed;
  const last = armed.filter(({ wall }) => wall <= (firstQueued ?? wall)).pop();

  return (
    <StackScreen title={t('check.title')}>
      <Page>
        <PermissionCard />
        {failed && <RefusalWarning />}
        <Panel>
          <Point
            glyph="schedule"
            label={t('check.next')}
            detail={next ? `${format.moment(next.wall)} · ${next.item.title}` : t('check.none')}
          />
          {last && (
            <Point
              glyph="event-available"
              label={t('check.until', { date: format.day(dayOfWall(last.wall)) })}
              detail={firstQueued === null ? undefined : t('check.openBefore')}
            />
          )}
          <Button
            small
            kind="outlined"
            label={t('check.test')}
            disabled={permission !== 'granted'}
            onPress={() => reminders.sendTest().then(() => setTestSent(true))}
          />
          {isTestSent && !failed && <Note>{t('check.testSent', { seconds: TEST_DELAY_SECONDS })}</Note>}
        </Panel>
        {android && (
          <SettingsSection title={t('check.android')}>
            {android.pages.map((page) => (
              <SettingsCard
                key={page}
                glyph={PAGE_GLYPHS[page]}
                label={t(`check.${page}.title`)}
                detail={t(`check.${page}.why`)}
                onPress={() => attempt(() => android.open(page))}
              />
            ))}
          </SettingsSection>
        )}
      </Page>
    </StackScreen>
  );
}
