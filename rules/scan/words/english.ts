import { anyOf, raw, wholeWord } from '../patterns';
import type { DateLabel } from '../types';

// In these lists a space stands for any short gap or none, since recognisers lose and add them.

/** With the ways that recognisers misread it. */
export const DATE_WORD = anyOf('DA[TLI1]ED?', 'DT');
export const UNTIL = anyOf('TILL?', 'UNTILL?', 'UP ?T[O0]', 'THRU', 'THROUGH');
const BY = anyOf('BY', '(?:ON OR )?BEFORE', UNTIL);
const NOT_THE_MAKER = `(?! ${anyOf('BY', 'L[I1]', 'L N', 'IN', 'AT', 'FOR', 'UNIT', 'AND MA', '& M')})`;
const SUM_OWED = anyOf('AMOUNT', 'AMT', 'TOTAL', 'BALANCE', 'MINIMUM');
const PAST = anyOf('PREV(?:IOUS)?', 'EXPIRING POLICY', 'LAST(?! DA| DT)');

/** Where two lists match at the same place, the earlier one wins. */
export const ENGLISH_LABELS: [DateLabel, string[]][] = [
  [
    'discount',
    [
      `${anyOf('DISCOUNT', 'REBATE', 'INCENTIVE')}(?: ${anyOf('IF', 'PAID', 'VALID', 'AVAILABLE')}){0,2} ${anyOf(DATE_WORD, BY)}`,
      '(?:PROMPT|EARLY) (?:PAY(?:MENT)?|BIRD)(?: DUE)?',
      `IF PAID ${BY}`,
      'WITH (?:REBATE|DISCOUNT)',
    ],
  ],
  [
    'other',
    [
      `${PAST}(?: ${anyOf('POLICY', 'BILL', 'PAYMENT', 'PAID', 'SERVICED?', 'DUE', 'EXPIRY', 'RENEW(?:AL|ED)', 'PERIOD', 'RECHARGE')}){1,3}`,
      '(?:BILL(?:ING)?|STATEMENT|USAGE|CONSUMPTION) (?:PERIOD|MONTH|CYCLE)(?: FROM)?',
      'MONTH OF(?! M| EX| P)',
      'READING',
      'DISCONNECTION',
      `DISC ${DATE_WORD}`,
      `(?:CONNECTION|SUPPLY) ${DATE_WORD}`,
      '(?:PAID|PAYABLE|PAY) AFTER(?! DUE)',
      'ARREARS',
      'DELIVER(?:Y|ED)',
      'DISPATCH(?:ED)?',
      'SHIPPED',
      'PRINTED',
      `PRINT ${DATE_WORD}`,
      'FREE SERVICE(?: DUE)?',
      wholeWord('AS O[NF]'),
    ],
  ],
  [
    'starts',
    [
      `${anyOf('VALID(?:ITY)?', 'EFFECTIVE')} FROM`,
      'EFFECTIVE',
      'COMMENC(?:EMENT|ING|ES)',
      'INCEPTION',
      'ACTIVAT(?:ED|ION)',
      'INSTALL(?:ED|ATION)',
      'JOIN(?:ED|ING)',
      wholeWord('START(?:S|ED|ING)?', 'FROM', 'SINCE', 'W E F'),
    ],
  ],
  [
    'due',
    [
      `DUE ${anyOf(DATE_WORD, 'ON', 'BY')}`,
      `${wholeWord('DUE')}(?! TO| AM)(?<!${SUM_OWED} DUE)`,
      `${anyOf('PAY(?:ABLE|MENT)?', 'BE PAID', 'RENEW', 'RECHARGE', 'RETURN', 'REFILL')} ${BY}`,
      'PAYABLE ON',
      'ON OR BEFORE',
      `LAST ${anyOf(DATE_WORD, 'DAY')}`,
      'DEADLINE',
      'RENEW(?:S|AL)',
      `NEXT ${anyOf('BILL(?:ING)?', 'PAYMENT', 'PREMIUM', 'INSTALL?MENT', 'EMI', 'SERVICE', 'DOSE', 'TEST', 'CHARGE', 'RECHARGE', 'REFILL', 'VISIT')}`,
    ],
  ],
  [
    'expiry',
    [
      'E?XP[I1L]R(?:ATION|ING|E[SD]?|Y)?',
      'E?XP(?![EOLR][A-Z])',
      'BEST (?:BEFORE|BY)(?: END)?',
      'BEFORE END',
      '(?:USED?|SELL|CONSUME) (?:BY|BEFORE)',
      'VA[L1I][I1L]D(?:ITY)?(?! FOR| ONLY| AT)',
      'MATUR(?:ITY|ES)',
      `GOOD ${UNTIL}`,
      wholeWord('BB[ED]?', 'E[KY]P', 'EX[FR]?', 'ENDS?', 'ENDING', 'D O E', raw`E\.D`, 'MHD'),
    ],
  ],
  [
    'made',
    [
      `${anyOf('MF[GD6]', 'PK[DG]', 'MANUFACTUR(?:ED|ING|E(?![DR]))', 'PACK(?:ED|ING|AGING|AGED)', 'PRODUC(?:ED|TION)')}${NOT_THE_MAKER}`,
      `(?:PACK|PROD|MF) ${DATE_WORD}`,
      'MADE ON',
      wholeWord('PROD?', 'PRD', 'PD', '[AHN]?FG', '[HN]FD', 'M[EP][GD]', 'D O M', raw`M\.D`),
    ],
  ],
  ['born', ['BIRTH', wholeWord('BORN', 'D [O0] B')]],
  [
    'issued',
    [
      '[I1L]SSUED?(?!D? BY)',
      'REGISTRATION(?! N)',
      'REGISTERED ON',
      `(?:REG[DN]?|TEST) ${DATE_WORD}`,
      'TESTED',
      `${wholeWord('REGN', 'D O I', 'ISS')}(?! N)`,
    ],
  ],
  [
    'billed',
    [
      `${anyOf('BILL(?:ING)?', 'INV(?:OICE)?', 'RECEIPT', 'STATEMENT', 'ORDER', 'SALE', 'TRANSACTION', 'TXN')} ${DATE_WORD}`,
      `OF ${anyOf('BILL', 'INVOICE', 'SALE', 'RECEIPT')}`,
      'PURCHASED?',
      'BILLED(?! TO)',
      'BOUGHT',
      '(?:PAID|RECHARGED|ORDERED) ON',
      `${wholeWord('SOLD', 'D O P')}(?! BY| TO| ARE)`,
    ],
  ],
];

/** How the labels begin that recognisers glue to the word before. */
export const GLUED_LABEL = anyOf(
  'XP',
  'MF',
  'PK',
  'DUE',
  'VALI',
  'BEST',
  'USEB',
  'BIRT',
  'ISSU',
  'PAY',
  'BILL',
  'DATE',
  'MANU',
  'PURC',
);
