import * as v from 'valibot';
import { isCurrency } from './currency';
import { itemFieldsSchema } from './item';

export const LANGUAGES = ['en', 'hi', 'bn'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The user's choices, which travel with a backup. */
export const preferencesSchema = v.object({
  language: v.picklist(['system', ...LANGUAGES]),
  defaultOffsets: itemFieldsSchema.entries.offsets,
  defaultTime: itemFieldsSchema.entries.reminderTime,
  defaultCurrency: itemFieldsSchema.entries.currency,
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

/** The preferences, and what is true of this phone alone. Times are epoch milliseconds. */
export interface Settings extends Preferences {
  /** Keeps titles out of notifications and widgets. */
  hideNames: boolean;
  permissionsAsked: boolean;
  lastSeenAt: number | null;
  /** The day and zone for which the Android widget's task last topped reminders up. */
  toppedUpFor: string | null;
  lastBackupAt: number | null;
  /** The time of the oldest change that no backup holds. */
  unbackedSince: number | null;
  backupNudgeDismissedAt: number | null;
}

export function initialSettings(regionCurrency: string | null): Settings {
  return {
    language: 'system',
    defaultOffsets: [30, 7, 1],
    defaultTime: '09:00',
    defaultCurrency: regionCurrency && isCurrency(regionCurrency) ? regionCurrency : 'INR',
    hideNames: false,
    permissionsAsked: false,
    lastSeenAt: null,
    toppedUpFor: null,
    lastBackupAt: null,
    unbackedSince: null,
    backupNudgeDismissedAt: null,
  };
}

const isLanguage = (code: string): code is Language => LANGUAGES.some((language) => language === code);

export function languageToSpeak(
  choice: Preferences['language'],
  phoneLanguages: readonly string[],
): Language {
  return [choice, ...phoneLanguages].find(isLanguage) ?? 'en';
}
