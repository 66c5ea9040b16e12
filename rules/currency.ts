const codes = (list: string): string[] => list.trim().split(/\s+/);

export const COMMON_CURRENCIES = codes('INR BDT NPR USD EUR GBP AED SAR SGD CAD AUD JPY');

/** ISO 4217. */
export const CURRENCIES = codes(`
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
  CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD
  HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD
  MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN
  PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY
  TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`);

// Stored amounts depend on these, so they do not come from the phone's Intl data, which varies.
const NO_DECIMALS = new Set(codes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'));
const THREE_DECIMALS = new Set(codes('BHD IQD JOD KWD LYD OMR TND'));
const KNOWN = new Set(CURRENCIES);

export const CURRENCY_SYMBOLS: Partial<Record<string, string>> = {
  INR: '₹',
  BDT: '৳',
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
};

export const isCurrency = (code: string): boolean => KNOWN.has(code);

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.has(currency)) return 0;
  return THREE_DECIMALS.has(currency) ? 3 : 2;
}

/** Signs and words, each with the currencies that it can mean, the usual one first. */
const MARKS: [RegExp, string[]][] = [
  [/^₹$/, ['INR']],
  [/^(₨|rs\.?|rupees?|रुपये|रुपए|रु[.॰]?)$/i, codes('INR NPR PKR LKR MUR')],
  [/^(৳|tk\.?|taka)$/i, ['BDT']],
  [/^টাকা$/, codes('BDT INR')],
  [/^\$$/, codes('USD CAD AUD NZD SGD HKD MXN')],
  [/^€$/, ['EUR']],
  [/^£$/, ['GBP']],
  [/^¥$/, codes('JPY CNY')],
];

/** The currency that a code, sign or word stands for. `likely` settles a sign that several share. */
export function currencyNamed(mark: string, likely: string): string | undefined {
  if (isCurrency(mark.toUpperCase())) return mark.toUpperCase();
  const meanings = MARKS.find(([form]) => form.test(mark))?.[1];
  return meanings?.includes(likely) ? likely : meanings?.[0];
}
