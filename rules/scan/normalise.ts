import { westernDigits } from '../digits';
import { markEnglishMonths, markIndicMonths } from './months';
import { repairSlips } from './slips';

// The nukta and the joiners are optional in spelling, so the word lists are written without them.
const OPTIONAL_MARKS = /\u093c|\u09bc|[\u200b-\u200f]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// Month marks are drawn from these.
const PRIVATE_USE = /[\ue000-\uf8ff]/g;
const NOT_ASCII = /[^\t-~]+/g;
const BLANKS = /[\s_]{2,}|[\t\r_]/g;

const plainOf = (run: string): string =>
  westernDigits(run.normalize('NFKC'))
    .replace(OPTIONAL_MARKS, '')
    .replace(DASHES, '-')
    .replace(/[、。·॰]/g, '.')
    .replace(/[‘’]/g, "'")
    .replace(PRIVATE_USE, ' ');

/** Capitals, Western digits, plain punctuation, single blanks, one mark for each month name, slips repaired. */
export function normalise(text: string): string {
  const plain = text
    .replace(NOT_ASCII, (run) => markIndicMonths(plainOf(run)))
    .replace(BLANKS, (blanks) => (/[\r\n]/.test(blanks) ? '\n' : ' '))
    .toUpperCase();
  return repairSlips(markEnglishMonths(plain));
}
