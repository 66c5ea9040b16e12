/** The wake-up calls of a clock that does not run by itself. */
export function createAlarms() {
  const alarms = new Set<{ instant: number; wake: () => void }>();
  return {
    wakeAt(instant: number, wake: () => void) {
      const alarm = { instant, wake };
      alarms.add(alarm);
      return () => void alarms.delete(alarm);
    },

    ring(now: number) {
      for (const alarm of [...alarms]) {
        if (alarm.instant <= now && alarms.delete(alarm)) alarm.wake();
      }
    },
  };
}
