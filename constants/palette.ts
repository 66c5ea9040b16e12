import type { Category } from '../rules/item';
import type { Urgency } from '../rules/urgency';

type Colour = `#${string}`;

export type Tone = Urgency | Category | 'green';

const LIGHT_TOKENS = {
  page: '#F9F3EF',
  panel: '#FFFFFF',
  chosen: '#FFF8F6',
  mist: '#E3EEF5',
  strong: '#1B3C53',
  quiet: '#4F6879',
  action: '#456882',
  onAction: '#FFFFFF',
  sky: '#C8E0F0',
  gold: '#E9A43D',
  onGold: '#1B3C53',
  edge: '#748897',
  gauge: '#B8761A',
  hairline: '#DFE4E7',
  scrim: '#1B3C538C',
} as const;

export type Token = keyof typeof LIGHT_TOKENS;
export type Palette = Record<Token, Colour> & { tones: Record<Tone, { ink: Colour; tint: Colour }> };

const light: Palette = {
  ...LIGHT_TOKENS,
  tones: {
    red: { ink: '#B3312F', tint: '#F9E8E7' },
    amber: { ink: '#8A5300', tint: '#FBEDD8' },
    grey: { ink: '#55626C', tint: '#ECEFF1' },
    green: { ink: '#1B6E45', tint: '#E4EFEA' },
    warranty: { ink: '#3A6285', tint: '#E3ECF4' },
    subscription: { ink: '#7B3C9C', tint: '#F0E6F4' },
    insurance: { ink: '#0E6E6B', tint: '#DFF0EE' },
    document: { ink: '#4A4FB0', tint: '#E8E9F8' },
    medicine: { ink: '#A82F6B', tint: '#F9E5EE' },
    other: { ink: '#6F5B4B', tint: '#F0E9E3' },
  },
};

const dark: Palette = {
  page: '#0F2230',
  panel: '#173245',
  chosen: '#1B3C53',
  mist: '#14304A',
  strong: '#F4EFEA',
  quiet: '#ADC0CE',
  action: '#9CC3DE',
  onAction: '#0F2230',
  sky: '#2C5470',
  gold: '#E9A43D',
  onGold: '#0F2230',
  edge: '#7290A5',
  gauge: '#E9A43D',
  hairline: '#2C4A5F',
  scrim: '#00000099',
  tones: {
    red: { ink: '#FFA79E', tint: '#4A2C33' },
    amber: { ink: '#F4BC66', tint: '#453A26' },
    grey: { ink: '#C0CAD2', tint: '#2E4352' },
    green: { ink: '#85D6A9', tint: '#1A443E' },
    warranty: { ink: '#9CC8EE', tint: '#244660' },
    subscription: { ink: '#D5B0EE', tint: '#3A3A62' },
    insurance: { ink: '#74D5CC', tint: '#17494F' },
    document: { ink: '#B4B9FA', tint: '#2C3D6B' },
    medicine: { ink: '#F7A8CB', tint: '#483450' },
    other: { ink: '#D9C5B4', tint: '#3D4347' },
  },
};

export const PALETTES = { light, dark };

export type Ink = Token | Tone;

const isTone = (ink: Ink): ink is Tone => ink in light.tones;
export const colourOf = (palette: Palette, ink: Ink): Colour =>
  isTone(ink) ? palette.tones[ink].ink : palette[ink];
