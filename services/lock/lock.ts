import { wordingFor } from '../../i18n/wording';
import type { Adapters } from '../adapters';
import type { Core } from '../core';
import type { Presence } from '../phone';
import { createSignal, partOf, type Signal, type Unsubscribe } from '../signal';
import { createPin } from './pin';

const GRACE_MS = 2 * 60_000;

/** `veiled`: nothing shows, but no PIN is asked yet, as at start and behind a picker. */
type Gate = 'veiled' | 'unreadable' | 'locked' | 'open';
export type Lock = ReturnType<typeof createLock>;

export function createLock({ store, language }: Core, adapters: Adapters, isOnErrand: () => boolean) {
  const { security, scheduler, files, clock, system } = adapters;
  const pin = createPin(adapters);
  const hasPin = partOf(pin.state, Boolean);
  const gate = createSignal<Gate>('veiled');
  let leftAt: { steady: number; now: number } | null = null;

  function follow(presence: Presence) {
    if (presence === 'background' && hasPin.get() && gate.get() === 'open') {
      leftAt = isOnErrand() ? { steady: clock.steady(), now: clock.now() } : null;
      gate.set(leftAt ? 'veiled' : 'locked');
    } else if (presence === 'active' && gate.get() === 'unreadable') {
      // iOS can start an app while the phone, and so its keychain, is still locked.
      void load();
    } else if (presence === 'active' && leftAt) {
      // The steady clock stops while the phone sleeps, and the other can be set back.
      const away = Math.max(clock.steady() - leftAt.steady, Math.abs(clock.now() - leftAt.now));
      leftAt = null;
      gate.set(away <= GRACE_MS ? 'open' : 'locked');
      // On iOS a share sheet stays up above the lock, so its file has to go.
      if (away > GRACE_MS && !system.android) files.sweep().catch(system.logError);
    }
  }

  const blankSwitcher = () => security.blankAppSwitcher(hasPin.get()).catch(system.logError);
  hasPin.subscribe(blankSwitcher);

  async function load() {
    try {
      await pin.load();
      gate.set(hasPin.get() ? 'locked' : 'open');
    } catch (error) {
      system.logError(error);
      gate.set('unreadable');
    }
  }

  async function hideNames(areHidden: boolean) {
    await store.changeSettings({ hideNames: areHidden });
    if (areHidden) await scheduler.dismissAll();
  }

  return {
    pin,
    gate: gate as Signal<Gate>,
    load,
    hideNames,

    /** Locks now if a PIN is set, and each time the user leaves, for as long as the screens are up. */
    guard(): Unsubscribe {
      // Android can give a running process a new window, which starts unprotected.
      if (hasPin.get()) void blankSwitcher();
      void load();
      const stopListening = system.onPresence(follow);
      return () => {
        stopListening();
        leftAt = null;
        gate.set('veiled');
      };
    },

    async unlock(entered: string): Promise<boolean> {
      const isRight = await pin.check(entered);
      if (isRight) gate.set('open');
      return isRight;
    },

    async unlockWithBiometrics() {
      const { t } = wordingFor(language.get());
      if (!(await security.checkBiometrics({ prompt: t('lock.biometricPrompt'), cancel: t('lock.usePin') })))
        return;
      await pin.forgiveFailures();
      gate.set('open');
    },

    async setPin(chosen: string) {
      const isFirst = !hasPin.get();
      await pin.set(chosen);
      if (isFirst) await hideNames(true);
    },

    async removePin() {
      await hideNames(false);
      await pin.remove();
    },
  };
}
