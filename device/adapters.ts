import { randomUUID } from 'expo-crypto';
import type { Adapters } from '../services/adapters';
import { clock } from './clock';
import { openDatabase } from './database';
import { createScheduler } from './scheduler';
import { system } from './system';

export function createDeviceAdapters(): Adapters {
  return { openDatabase, scheduler: createScheduler(system.logError), clock, system, newId: randomUUID };
}
