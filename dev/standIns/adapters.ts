import type { ScreenAdapters } from '../../context/adapters';
import { camera } from './camera';
import { cryptography } from './cryptography';
import { openDatabaseInTurn } from './database';
import { dateReader } from './dateReader';
import { files } from './files';
import { homeWidget, links } from './homeScreen';
import { PreviewViewfinder } from './PreviewViewfinder';
import { security } from './security';
import { system } from './system';
import { clock, scheduler } from './time';

export const adapters: ScreenAdapters = {
  openDatabase: openDatabaseInTurn,
  scheduler,
  clock,
  system,
  homeWidget,
  onLink: links.listen,
  security,
  cryptography,
  files,
  camera,
  dateReader,
  Viewfinder: PreviewViewfinder,
  newId: () => crypto.randomUUID(),
};
