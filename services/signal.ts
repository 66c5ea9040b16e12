export type Unsubscribe = () => void;

/** A value that can be watched, from React or outside it. */
export interface Signal<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createSignal<Value>(initial: Value): Signal<Value> & { set: (value: Value) => void } {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The part of a signal that `select` picks. Its listeners hear only of changes to that part. */
export function partOf<Whole, Part>(whole: Signal<Whole>, select: (value: Whole) => Part): Signal<Part> {
  const part = createSignal(select(whole.get()));
  whole.subscribe(() => part.set(select(whole.get())));
  return part;
}
