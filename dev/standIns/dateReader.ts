import { createWorker, OEM, type Worker } from 'tesseract.js';
import type { DateReader } from '../../services/scan/camera';

// The library would otherwise load these from a CDN.
const FILES = new URL('/tesseract', location.href).href;
const PATHS = { workerPath: `${FILES}/worker.min.js`, corePath: FILES, langPath: FILES, cacheMethod: 'none' };
// The engine's routine remarks would otherwise reach the console as errors.
const ENGINE_CONFIG = 'debug_file /dev/null';

let worker: Promise<Worker> | undefined;

export const dateReader: DateReader = {
  async read(imageUri) {
    worker ??= createWorker(['eng', 'hin'], OEM.LSTM_ONLY, PATHS, ENGINE_CONFIG);
    const { data } = await (await worker).recognize(imageUri, { rotateAuto: true });
    return data.text;
  },
};
