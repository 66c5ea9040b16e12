import { readSheet, type Sheet, type SheetRefusal } from '../rules/csv/sheet';
import { writeCsv } from '../rules/csv/writeCsv';
import { writeIcs } from '../rules/ics';
import type { Item } from '../rules/item';
import type { Core } from './core';
import { type Files, MEGABYTE } from './files';

export const MAX_CSV_MB = 50;

const FORMATS = {
  csv: { mimeType: 'text/csv', write: writeCsv, includes: () => true },
  ics: { mimeType: 'text/calendar', write: writeIcs, includes: ({ status }: Item) => status === 'active' },
};

export type ExportFormat = keyof typeof FORMATS;
export type PickedSheet = { name: string } & (Sheet | SheetRefusal);

/** Dates out to calendars and spreadsheets, and in from spreadsheets. */
export function createExchange({ store, today }: Core, files: Files) {
  return {
    /** Resolves to false if there is nothing to export. */
    async exportAs(format: ExportFormat): Promise<boolean> {
      const { mimeType, write, includes } = FORMATS[format];
      const items = store.household.get().items.filter(includes);
      if (items.length > 0)
        await files.share({ name: `dinbaki-${today.get()}.${format}`, mimeType, text: write(items) });
      return items.length > 0;
    },

    /** Null if the user cancels. */
    async pickSheet(): Promise<PickedSheet | null> {
      const picked = await files.pick(MAX_CSV_MB * MEGABYTE);
      return (
        picked && { name: picked.name, ...(picked.bytes ? readSheet(picked.bytes) : { refusal: 'tooLarge' }) }
      );
    },
  };
}
