import type { Adapters } from '../../services/adapters';
import { openDatabaseInTurn } from './database';
import { homeWidget, links } from './homeScreen';
import { system } from './system';
import { clock, scheduler } from './time';

export const adapters: Adapters = {
  openDatabase: openDatabaseInTurn,
  scheduler,
  clock,
  system,
  homeWidget,
  onLink: links.listen,
  newId: () => crypto.randomUUID(),
};
