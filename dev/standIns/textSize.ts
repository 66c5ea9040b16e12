import { COLUMN_TEXT_GROWTH, TYPE } from '../../constants/theme';
import { remembered } from './remembered';

export const hasLargeText = remembered('largeText', false);

const COLUMN_TEXT = { 'font-size': TYPE.column.fontSize, 'line-height': TYPE.column.lineHeight };
const overrides = document.head.appendChild(document.createElement('style'));

/** A browser has no system text size, so this doubles the sizes in the app's style sheet as a phone would. */
function doubledRules(): string[] {
  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  const rules = [...(sheet?.cssRules ?? [])].filter((rule) => rule instanceof CSSStyleRule);
  return rules.flatMap(({ selectorText, style }) =>
    Object.entries(COLUMN_TEXT).flatMap(([property, columnSize]) => {
      const size = style.length === 1 ? parseFloat(style.getPropertyValue(property)) : NaN;
      return size
        ? `.phone ${selectorText} { ${property}: ${size * (size === columnSize ? COLUMN_TEXT_GROWTH : 2)}px }`
        : [];
    }),
  );
}

export function followTextSize() {
  const apply = () => (overrides.textContent = hasLargeText.get() ? doubledRules().join('\n') : '');
  apply();
  hasLargeText.subscribe(apply);
}
