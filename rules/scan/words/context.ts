import { anyOf, raw, wholeWord } from '../patterns';
import type { DateLabel } from '../types';
import { UNTIL } from './english';

/** Words too common to mean anything unless the date comes straight after them. */
export const LEADING_WORDS: [DateLabel, RegExp][] = [
  ['expiry', new RegExp(raw`${anyOf(UNTIL, raw`\bE(?= ?[:.])`)}(?: DATE)?[\s.:-]{0,4}$`)],
  ['due', /BEFORE[\s.:-]{0,4}$/],
  ['made', /(?:^|\s)[MP] ?:\s?$/],
];

/** Hindi and Bengali put "until", "by" and "from" after the date. */
export const TRAILING_WORDS: [DateLabel, RegExp][] = [
  ['due', /^ ?(?:से (?:पहले|पूर्व)|तक (?:भुगतान|जमा)|को देय|(?:তারিখের|-?এর) (?:মধ্যে|আগে))/],
  ['expiry', /^ ?(?:तक|को समाप्त|(?:তারিখ |ইং )?পর্যন্ত)/],
  ['starts', /^ ?(?:से|থেকে|হতে)(?:\s|$)/],
];

/** Turns "Pay by" into an early-payment date. */
export const THEN_DISCOUNT = /^ (?:TO|FOR|AND|&) [A-Z\d% .]{0,20}(?:DISCOUNT|REBATE|SAVE)/;

/** What comes before a number that only looks like a date. */
export const NUMBER_NAME = anyOf(
  wholeWord(
    'N[O0]S?',
    'NUMBER',
    'B ?NO?',
    'BATCH',
    'LOT',
    'LIC',
    'LICEN[CS]E',
    'ID',
    'REF',
    'CODE',
    'SERIAL',
    'S/?N',
    'MODEL',
    'A/C',
    'GST(?:IN)?',
    'TEL',
    'PH',
    'PHONE',
    'FAX',
    'MOB(?:ILE)?',
    'CALL',
    'HELPLINE',
    'PLOT',
    'FLAT',
    'DOOR',
    'HOUSE',
    'SHOP',
    'UNIT',
    'BLOCK',
    'SECTOR',
    'ROAD',
    'STREET',
    'PIN',
    'RS',
    'INR',
    'TK',
    'MRP',
    'PRICE',
    'V',
    'VER(?:SION)?',
    'RULE',
    'SECTION',
    'SIZE',
    'RATIO',
    'NPK',
  ),
  '[#₹৳$]',
  'संख्या',
  'सं',
  'क्र',
  'नंबर',
  'क्रमांक',
  'नं',
  'फोन',
  'নং',
  'নম্বর',
  'ফোন',
);
