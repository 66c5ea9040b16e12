import { View } from 'react-native';
import { useWording } from '../../context/wording';
import type { ItemFields } from '../../rules/item';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Text } from '../base/Text';
import { CategoryDisc } from './CategoryDisc';
import { dateAndCost } from './standing';

/** An item in brief, for lists inside a card. */
export function ItemLine({ item, remark }: { item: ItemFields; remark?: string }) {
  const details = dateAndCost(item, useWording());
  return (
    <View style={layout.row}>
      <CategoryDisc category={item.category} size={36} />
      <View style={layout.fill}>
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        <Note>{remark ? `${details} · ${remark}` : details}</Note>
      </View>
    </View>
  );
}
