import type { Adapters } from './adapters';
import { createArrivals } from './arrivals';
import { createBackups } from './backup/backups';
import { createCore } from './core';
import { createEraser } from './erase';
import { createExchange } from './exchange';
import { trackErrands } from './lock/errands';
import { createLock } from './lock/lock';
import { createMoney } from './money';
import { createScanner } from './scan/scanner';
import { openStore } from './storage/store';
import { createWidget } from './widget';

export type Services = Awaited<ReturnType<typeof build>>;

async function build(phone: Adapters) {
  const { adapters, isOnErrand } = trackErrands(phone);
  const { files, security, system } = adapters;
  // The iOS keychain outlives an uninstall, and its PIN must not lock a new install.
  const store = await openStore(adapters, () => security.writeSecret(null));
  const core = createCore(store, adapters);
  const lock = createLock(core, adapters, isOnErrand);
  const widget = createWidget(core, adapters.homeWidget, adapters);
  files.sweep().catch(system.logError);

  return {
    ...core,
    lock,
    widget,
    arrivals: createArrivals(core, adapters),
    money: createMoney(store),
    backups: createBackups(core, adapters),
    exchange: createExchange(core, files),
    eraser: createEraser(core, lock, widget, adapters),
    scanner: createScanner(core, adapters),
  };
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
