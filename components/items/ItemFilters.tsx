import { CATEGORY_GLYPHS } from '../../constants/glyphs';
import { useWording } from '../../context/wording';
import { CATEGORIES } from '../../rules/item';
import type { ItemFilter } from '../../rules/itemList';
import { Chip } from '../base/Chip';
import { ChipStrip } from '../base/ChipStrip';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Input } from '../base/Input';

const SHELVES = [
  { status: 'done', glyph: 'check-circle' },
  { status: 'archived', glyph: 'archive' },
] as const;

export function ItemFilters({
  filter,
  onChange,
}: {
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}) {
  const { t } = useWording();
  const search = (query: string) => onChange({ ...filter, query });

  /** Tapping the chosen chip again goes back to All. */
  const choice = ({ category = null, status = 'active' }: Partial<ItemFilter>) => {
    const chosen = filter.category === category && filter.status === status;
    const next = chosen ? ({ category: null, status: 'active' } as const) : { category, status };
    return { chosen, onPress: () => onChange({ ...filter, ...next }) };
  };

  return (
    <>
      <Input
        label={t('home.search')}
        placeholder={t('home.search')}
        value={filter.query}
        onChangeText={search}
        autoCorrect={false}
        enterKeyHint="search"
        start={<Icon glyph="search" ink="quiet" />}
        end={
          filter.query !== '' && (
            <IconButton glyph="close" label={t('home.clearSearch')} onPress={() => search('')} />
          )
        }
      />
      <ChipStrip>
        <Chip label={t('home.all')} {...choice({})} />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`category.${category}`)}
            glyph={CATEGORY_GLYPHS[category]}
            {...choice({ category })}
          />
        ))}
        {SHELVES.map(({ status, glyph }) => (
          <Chip key={status} label={t(`status.${status}`)} glyph={glyph} {...choice({ status })} />
        ))}
      </ChipStrip>
    </>
  );
}
