import { CATEGORY_GLYPHS } from '../../constants/glyphs';
import { useWording } from '../../context/wording';
import { CATEGORIES, type Category } from '../../rules/item';
import { Labelled } from '../base/Labelled';
import { Tile } from '../base/Tile';

export function CategoryTiles({
  chosen,
  onChoose,
}: {
  chosen: Category;
  onChoose: (category: Category) => void;
}) {
  const { t } = useWording();
  return (
    <Labelled choices label={t('editor.category')}>
      {CATEGORIES.map((category) => (
        <Tile
          key={category}
          label={t(`category.${category}`)}
          glyph={CATEGORY_GLYPHS[category]}
          tone={category}
          chosen={category === chosen}
          onPress={() => onChoose(category)}
        />
      ))}
    </Labelled>
  );
}
