import type { Category } from './item';

const TELLTALES: [Category, RegExp][] = [
  ['warranty', /warrant|guarantee|\bamc\b|वारंटी|गारंटी|ও(?:\u09df|য\u09bc)ারেন্টি|গ্যারান্টি/i],
  ['insurance', /insurance|policy|mediclaim|बीमा(?!र)|पॉलिसी|বিমা(?!ন)|বীমা|পলিসি/i],
  ['document', /passport|licen[cs]e|certificate|permit|दस्तावेज|কাগজপত্র|पासपोर्ट|लाइसेंस|পাসপোর্ট|লাইসেন্স/i],
  ['medicine', /medicine|tablets|syrup|drops|insulin|inhaler|ointment|दवा|सिरप|ওষুধ|সিরাপ/i],
  [
    'subscription',
    /subscription|membership|recharge|broadband|\bplan\b|सब्सक्रिप्शन|সাবস্ক্রিপশন|रिचार्ज|प्लान|রিচার্জ|প্ল্যান/i,
  ],
];

/** The category that a title names outright, for use until the user picks one. */
export const guessCategory = (title: string): Category =>
  TELLTALES.find(([, words]) => words.test(title))?.[0] ?? 'other';
