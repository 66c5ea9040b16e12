import { westernDigits } from '../digits';
import { markMonths } from './months';
import { repairSlips } from './slips';

// The nukta and the joiners are optional in spelling, so the word lists are written without them.
const OPTIONAL_MARKS = /\u093c|\u09bc|[\u200b-\u200f]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// Private-use characters go too, since month marks are drawn from them.
const BLANKS = /[\s_\ue000-\uf8ff]{2,}|[\t\r_\ue000-\uf8ff]/g;

/** Capitals, Western digits, plain punctuation, single blanks, one mark for each month name, slips repaired. */
export function normalise(text: string): string {
  const plain = westernDigits(text.normalize('NFKC'))
    .toUpperCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(DASHES, '-')
    .replace(/[、。·॰]/g, '.')
    .replace(/[\\⁄]/g, '/')
    .replace(/[‘’]/g, "'")
    .replace(BLANKS, (blanks) => (/[\r\n]/.test(blanks) ? '\n' : ' '));
  return repairSlips(markMonths(plain));
}
