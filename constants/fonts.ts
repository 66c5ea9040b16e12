import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansBengali_800ExtraBold } from '@expo-google-fonts/noto-sans-bengali/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_800ExtraBold } from '@expo-google-fonts/noto-sans-devanagari/800ExtraBold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_800ExtraBold } from '@expo-google-fonts/noto-sans/800ExtraBold';
import type { Language } from '../rules/settings';
import type { FontWeight } from './theme';

export const fontFamily = (script: Language, weight: FontWeight): string => `Noto-${script}-${weight}`;

/** A family for each weight, because Android cannot pick a weight within a font loaded at run time. */
export const FONTS = {
  [fontFamily('en', 400)]: NotoSans_400Regular,
  [fontFamily('en', 600)]: NotoSans_600SemiBold,
  [fontFamily('en', 800)]: NotoSans_800ExtraBold,
  [fontFamily('hi', 400)]: NotoSansDevanagari_400Regular,
  [fontFamily('hi', 600)]: NotoSansDevanagari_600SemiBold,
  [fontFamily('hi', 800)]: NotoSansDevanagari_800ExtraBold,
  [fontFamily('bn', 400)]: NotoSansBengali_400Regular,
  [fontFamily('bn', 600)]: NotoSansBengali_600SemiBold,
  [fontFamily('bn', 800)]: NotoSansBengali_800ExtraBold,
};

/** The app's language, unless the text is in another script, as a title or a language's own name can be. */
export function scriptOf(text: string, language: Language): Language {
  if (/[\u0980-\u09ff]/.test(text)) return 'bn';
  return /[\u0904-\u0939]/.test(text) ? 'hi' : language;
}
