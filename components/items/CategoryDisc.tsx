import { CATEGORY_GLYPHS } from '../../constants/glyphs';
import type { Category } from '../../rules/item';
import { Disc } from '../base/Disc';

export function CategoryDisc({ category, size }: { category: Category; size: number }) {
  return <Disc glyph={CATEGORY_GLYPHS[category]} tone={category} size={size} />;
}
