import { openDatabase } from '../../device/database';
import { createSignal } from '../../services/signal';

const PATIENCE_MS = 1000;

export const isOpenElsewhere = createSignal(false);

// Only one tab can hold the database file, so each waits its turn and then keeps the lock until it closes.
const turn = new Promise<void>((granted) => {
  const impatience = setTimeout(() => isOpenElsewhere.set(true), PATIENCE_MS);
  void navigator.locks.request('dinbaki-preview.database', () => {
    clearTimeout(impatience);
    isOpenElsewhere.set(false);
    granted();
    return new Promise(() => {});
  });
});

export const openDatabaseInTurn = () => turn.then(openDatabase);
