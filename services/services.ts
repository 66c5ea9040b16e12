import type { Adapters } from './adapters';
import { type Core, createCore } from './core';
import { createMoney, type Money } from './money';
import { openStore } from './storage/store';
import { createWidget, type Widget } from './widget';

export interface Services extends Core {
  money: Money;
  widget: Widget;
}

async function build(adapters: Adapters): Promise<Services> {
  const core = createCore(await openStore(adapters, () => Promise.resolve()), adapters);
  const widget = createWidget(core, adapters.homeWidget, adapters);
  return { ...core, money: createMoney(core.store), widget };
}

const opened = new WeakMap<Adapters, Promise<Services>>();

/** One set of services for each process: the screens and a background task share it. A failure can be retried. */
export function openServices(adapters: Adapters): Promise<Services> {
  const services =
    opened.get(adapters) ??
    build(adapters).catch((error: unknown) => {
      opened.delete(adapters);
      throw error;
    });
  opened.set(adapters, services);
  return services;
}
