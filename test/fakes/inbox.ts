/** An event that waits for the app to start listening, as the tap that launches an app does. */
export function createInbox<Event>() {
  let listener: ((event: Event) => void) | null = null;
  let unheard: Event[] = [];
  return {
    post(event: Event) {
      if (listener) listener(event);
      else unheard = [event];
    },
    listen(next: (event: Event) => void) {
      listener = next;
      unheard.splice(0).forEach(next);
      return () => {
        listener = null;
      };
    },
  };
}
