import type { Adapters } from '../../services/adapters';
import { openDatabaseInTurn } from './database';
import { system } from './system';
import { clock, scheduler } from './time';

export const adapters: Adapters = {
  openDatabase: openDatabaseInTurn,
  scheduler,
  clock,
  system,
  newId: () => crypto.randomUUID(),
};
