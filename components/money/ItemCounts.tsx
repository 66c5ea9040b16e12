import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { CATEGORIES, type Category, type Item, type Status, STATUSES } from '../../rules/item';
import { Fact } from '../base/Fact';
import { layout } from '../base/layout';
import { Meter } from '../base/Meter';
import { Note } from '../base/Note';
import { Panel } from '../base/Panel';
import { Text } from '../base/Text';
import { CategoryDisc } from '../items/CategoryDisc';

function countsOf(items: readonly Item[]) {
  const counts: Partial<Record<Category | Status, number>> = {};
  for (const { category, status } of items) {
    counts[category] = (counts[category] ?? 0) + 1;
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return (kind: Category | Status) => counts[kind] ?? 0;
}

export function ItemCounts({ items }: { items: readonly Item[] }) {
  const { t } = useWording();
  const { page } = usePalette();
  const countOf = countsOf(items);
  return (
    <Panel title={t('money.counts')}>
      <View style={layout.wrap}>
        {STATUSES.map((status) => (
          <View key={status} style={[layout.centre, styles.status, { backgroundColor: page }]}>
            <Text variant="section">{countOf(status)}</Text>
            <Note>{t(`status.${status}`)}</Note>
          </View>
        ))}
      </View>
      {CATEGORIES.map((category) => (
        <View key={category} style={layout.roomyRow}>
          <CategoryDisc category={category} size={36} />
          <View style={[layout.fill, layout.tight]}>
            <Fact label={t(`category.${category}`)} value={countOf(category)} />
            <Meter share={countOf(category) / items.length} ink={category} />
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, minWidth: '30%', padding: space.s, borderRadius: radius.control },
});
