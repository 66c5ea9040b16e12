// Puts tesseract.js's worker, engine and language data where the preview serves them from.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

const { resolve } = createRequire(import.meta.url);
const served = new URL('public/tesseract/', import.meta.url);
const FILES = [
  'tesseract.js/dist/worker.min.js',
  ...['', '-simd', '-relaxedsimd'].map((kind) => `tesseract.js-core/tesseract-core${kind}-lstm.wasm.js`),
  ...['eng', 'hin'].map(
    (language) => `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  ),
];

mkdirSync(served, { recursive: true });
for (const file of FILES) copyFileSync(resolve(file), new URL(basename(file), served));
