import { createSignal } from '../../services/signal';

type Settable<Value> = ReturnType<typeof createSignal<Value>>;

/** Makes a signal survive a reload, as the state of a phone survives the app. */
export function remember<Value>(name: string, signal: Settable<Value>): Settable<Value> {
  const key = `dinbaki-preview.${name}`;
  const saved = localStorage.getItem(key);
  if (saved !== null) signal.set(JSON.parse(saved) as Value);
  signal.subscribe(() => localStorage.setItem(key, JSON.stringify(signal.get())));
  return signal;
}

export const remembered = <Value>(name: string, initial: Value) => remember(name, createSignal(initial));
