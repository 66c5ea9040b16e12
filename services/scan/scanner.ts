import { findDates } from '../../rules/scan';
import type { Adapters } from '../adapters';
import type { Core } from '../core';

export type Reading = ReturnType<typeof findDates>;

export function createScanner({ today }: Core, { dateReader, camera, system }: Adapters) {
  return {
    access: camera.access,
    requestAccess: camera.requestAccess,

    /** The dates in a photo, which is deleted whatever happens. To the user, a failed reading has no date. */
    async read(photoUri: string): Promise<Reading> {
      try {
        return findDates(await dateReader.read(photoUri), today.get());
      } catch (error) {
        system.logError(error);
        return { dates: [], chosen: null };
      } finally {
        camera.deletePhoto(photoUri);
      }
    },
  };
}
