import { MAX_GROWTH, TYPE, type TypeVariant } from '../../constants/theme';
import { remembered } from './remembered';

export const hasLargeText = remembered('largeText', false);

const MEASURES = [
  ['fontSize', 'font-size'],
  ['lineHeight', 'line-height'],
] as const;
const overrides = document.head.appendChild(document.createElement('style'));

/** A browser has no system text size, so this doubles the sizes in the app's style sheet as a phone would. */
function doubledRules(): string[] {
  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  const rules = [...(sheet?.cssRules ?? [])].filter((rule) => rule instanceof CSSStyleRule);
  return rules.flatMap(({ selectorText, style }) =>
    MEASURES.flatMap(([measure, property]) => {
      const size = parseFloat(style[measure]);
      const variant = (Object.keys(TYPE) as TypeVariant[]).find((name) => TYPE[name][measure] === size);
      return variant && style.length === 1
        ? `.phone ${selectorText} { ${property}: ${size * (MAX_GROWTH[variant] ?? 2)}px }`
        : [];
    }),
  );
}

export function followTextSize() {
  const apply = () => (overrides.textContent = hasLargeText.get() ? doubledRules().join('\n') : '');
  apply();
  hasLargeText.subscribe(apply);
}
