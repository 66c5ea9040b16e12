import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { type Palette, PALETTES } from '../constants/palette';
import { requiredContext } from './requiredContext';

const [PaletteContext, usePalette] = requiredContext<Palette>('Palette');
export { usePalette };

export function PaletteProvider({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
