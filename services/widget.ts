import { addDays, type Day, daysBetween } from '../rules/day';
import { glanceAt } from '../rules/glance';
import type { Item } from '../rules/item';
import { HOME_LINK, linkToItem } from '../rules/links';
import type { Language } from '../rules/settings';
import { type Urgency, urgencyOf } from '../rules/urgency';
import { instantOf, wallTime } from '../rules/wallTime';
import type { CoreAdapters } from './coreAdapters';
import type { Core } from './core';
import { coalesce } from './queue';
import { partOf } from './signal';
import type { Voice } from './voice';

const TIMELINE_DAYS = 42;

export interface WidgetRow {
  title: string;
  date: string;
  /** Empty in the last entry of a timeline, which has to stay true for ever. */
  daysLeft: string;
  urgency: Urgency;
  /** The whole row, for screen readers. */
  spoken: string;
  link: string;
}

/** What a widget shows on one day. Everything is translated and nothing is null, as the iOS widget requires. */
export interface WidgetContent {
  language: Language;
  heading: string;
  /** "2 overdue", or empty. */
  overdue: string;
  /** Shown when there are no rows. */
  nothingDue: string;
  link: string;
  rows: WidgetRow[];
}

export interface WidgetFeed {
  /** Worked out at the moment it is called. */
  current: () => WidgetContent;
  /** Now, then some weeks of midnights (epoch milliseconds), ending in an entry with dates only. */
  timeline: () => { at: number; content: WidgetContent }[];
}

export interface HomeWidget {
  redraw: (feed: WidgetFeed) => Promise<void>;
}

function contentOn(
  day: Day,
  items: readonly Item[],
  { t, format, language, hideNames }: Voice,
  countsDays = true,
): WidgetContent {
  const { rows, overdueCount } = glanceAt(items, day);
  return {
    language,
    heading: t('common.appName'),
    overdue: countsDays && overdueCount > 0 ? t('widget.overdue', { count: overdueCount }) : '',
    nothingDue: t('widget.nothingDue'),
    link: HOME_LINK,
    rows: rows.map((item) => {
      const days = daysBetween(day, item.dueDate);
      const title = hideNames ? t('notice.hiddenTitle') : item.title;
      const date = format.day(item.dueDate);
      const daysLeft = countsDays ? format.daysLeft(days) : '';
      return {
        title,
        date,
        daysLeft,
        urgency: urgencyOf(days),
        spoken: [title, date, daysLeft].filter(Boolean).join(', '),
        link: linkToItem(item.id),
      };
    }),
  };
}

export type Widget = ReturnType<typeof createWidget>;

export function createWidget(
  { store, today, voice, catchUp, reread }: Core,
  homeWidget: HomeWidget,
  { clock, system }: CoreAdapters,
) {
  const contentFor = (day: Day, countsDays?: boolean) =>
    contentOn(day, store.household.get().items, voice.get(), countsDays);

  const feed: WidgetFeed = {
    current: () => contentFor(today.get()),
    timeline: () =>
      Array.from({ length: TIMELINE_DAYS + 1 }, (_, daysOn) => {
        const day = addDays(today.get(), daysOn);
        const at = daysOn === 0 ? clock.now() : instantOf(wallTime(day, '00:00'), clock.timeZone());
        return { at, content: contentFor(day, daysOn < TIMELINE_DAYS) };
      }),
  };

  // A widget that cannot be drawn must not fail the change behind it; the next change draws it again.
  const redraw = coalesce(() => homeWidget.redraw(feed).catch(system.logError));
  partOf(store.household, ({ items }) => items).subscribe(redraw);
  // Each open or resume too, since the zone may have changed and the timeline runs out.
  partOf(store.household, ({ settings }) => settings.lastSeenAt).subscribe(redraw);
  voice.subscribe(redraw);
  today.subscribe(redraw);

  return {
    redraw,

    /** What to draw now, for a background task that may have slept past midnight. */
    contentNow(): WidgetContent {
      reread();
      return feed.current();
    },

    /** Lets Android's periodic widget task top reminders up, once a day and after a change of zone. */
    async topUpDaily(): Promise<void> {
      reread();
      const toppedUpFor = `${today.get()} ${clock.timeZone()}`;
      if (store.household.get().settings.toppedUpFor === toppedUpFor) return;
      await catchUp();
      await store.changeSettings({ toppedUpFor });
    },
  };
}
