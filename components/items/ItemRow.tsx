import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useSignal } from '../../hooks/useSignal';
import { type Day, daysBetween } from '../../rules/day';
import type { Item } from '../../rules/item';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { useCardStyle } from '../base/Panel';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { CategoryDisc } from './CategoryDisc';
import { dateAndCost, standingOf } from './standing';

interface Props {
  item: Item;
  /** One of the item's later dates, to show in place of its next one. */
  dueDate?: Day;
  today: Day;
  onOpen: (id: string) => void;
}

export const ItemRow = memo(function ItemRow({ item, dueDate = item.dueDate, today, onOpen }: Props) {
  const wording = useWording();
  const standing = standingOf(item, daysBetween(today, dueDate), wording);
  const details = dateAndCost({ ...item, dueDate }, wording);
  const isStacked = useSignal(useServices().hasLargeText);
  const pill = <Pill {...standing} />;
  return (
    <Touchable
      aria-label={[item.title, wording.t(`category.${item.category}`), details, standing.label].join(', ')}
      onPress={() => onOpen(item.id)}
      style={[useCardStyle(), styles.row, isStacked && layout.wrap]}
    >
      <CategoryDisc category={item.category} size={48} />
      {isStacked && pill}
      <View style={isStacked ? styles.ownLine : layout.fill}>
        <Text variant="row" numberOfLines={isStacked ? 3 : 2}>
          {item.title}
        </Text>
        <Note>{details}</Note>
      </View>
      {!isStacked && pill}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: space.s },
  ownLine: { width: '100%' },
});
