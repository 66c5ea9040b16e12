import { randomUUID } from 'expo-crypto';
import { camera } from './camera';
import { clock } from './clock';
import { cryptography } from './cryptography';
import { openDatabase } from './database';
import { dateReader } from './dateReader';
import { files } from './files';
import { homeWidget } from './homeWidget';
import { onLink } from './links';
import { createScheduler } from './scheduler';
import { security } from './security';
import { system } from './system';
import { Viewfinder } from './Viewfinder';

export const adapters = {
  openDatabase,
  scheduler: createScheduler(system.logError),
  clock,
  system,
  newId: randomUUID,
  homeWidget,
  onLink,
  security,
  cryptography,
  files,
  camera,
  dateReader,
  Viewfinder,
};
