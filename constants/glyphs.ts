import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { Category } from '../rules/item';

export type Glyph = keyof typeof MaterialIcons.glyphMap;

export const CATEGORY_GLYPHS: Record<Category, Glyph> = {
  warranty: 'verified-user',
  subscription: 'autorenew',
  insurance: 'beach-access',
  document: 'badge',
  medicine: 'medication',
  other: 'event-note',
};
