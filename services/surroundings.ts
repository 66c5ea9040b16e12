import { addDays, type Day } from '../rules/day';
import { type Language, languageToSpeak } from '../rules/settings';
import { dayOfWall, instantOf, wallTime, type WallTime, wallTimeAt } from '../rules/wallTime';
import type { CoreAdapters } from './coreAdapters';
import type { Clock } from './phone';
import { createSignal, partOf, type Signal, type Unsubscribe } from './signal';
import type { Store } from './storage/store';
import { type Voice, voiceFor } from './voice';

const LARGE_TEXT = 1.25;

export const wallNow = (clock: Clock): WallTime => wallTimeAt(clock.now(), clock.timeZone());
export const todayOn = (clock: Clock): Day => dayOfWall(wallNow(clock));
export const nextMidnight = (clock: Clock): number =>
  instantOf(wallTime(addDays(todayOn(clock), 1), '00:00'), clock.timeZone());

/** Calls `onTick` each time the clock reaches a multiple of `periodMs`. */
export function everyTick(clock: Clock, periodMs: number, onTick: () => void): Unsubscribe {
  const wait = (): Unsubscribe =>
    clock.wakeAt((Math.floor(clock.now() / periodMs) + 1) * periodMs, () => {
      stop = wait();
      onTick();
    });
  let stop = wait();
  return () => stop();
}

/** What can change while the app is not looking. */
export interface Surroundings {
  today: Signal<Day>;
  language: Signal<Language>;
  /** How notifications and widgets are worded. */
  voice: Signal<Voice>;
  hasLargeText: Signal<boolean>;
  reread: () => void;
}

export function createSurroundings({ household }: Store, { clock, system }: CoreAdapters): Surroundings {
  const readLanguage = () => languageToSpeak(household.get().settings.language, system.languages());
  const today = createSignal(todayOn(clock));

  const hasLargeText = createSignal(system.textScale() > LARGE_TEXT);
  const readVoice = () => voiceFor(readLanguage())(household.get().settings.hideNames);
  const voice = createSignal(readVoice());
  const reread = () => {
    hasLargeText.set(system.textScale() > LARGE_TEXT);
    today.set(todayOn(clock));
    voice.set(readVoice());
  };
  household.subscribe(reread);
  return { today, voice, language: partOf(voice, ({ language }) => language), hasLargeText, reread };
}
