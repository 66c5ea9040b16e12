import { type ReactElement, useDeferredValue } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { LIST_FOOT, space } from '../../constants/theme';
import { useWording } from '../../context/wording';
import { useGutter } from '../../hooks/useGutter';
import { useToday } from '../../hooks/useToday';
import type { Day } from '../../rules/day';
import type { Item } from '../../rules/item';
import type { Heading, ItemFilter } from '../../rules/itemList';
import { layout } from '../base/layout';
import { Text } from '../base/Text';
import { ItemRow } from './ItemRow';

interface Props {
  rows: readonly (Heading | Item)[];
  /** What picked the rows: a filter, or the day that they all fall on. */
  pickedBy: ItemFilter | Day;
  /** How many rows fit under the header of a tall phone. */
  rowsInSight: number;
  header: ReactElement;
  empty: ReactElement;
  onOpen: (id: string) => void;
}

export function GroupHeading({ label, count }: { label: string; count: number }) {
  return (
    <View style={[layout.row, styles.heading]}>
      <Text role="heading" variant="group" style={layout.fill}>
        {label}
      </Text>
      {count > 0 && (
        <Text variant="label" ink="quiet">
          {count}
        </Text>
      )}
    </View>
  );
}

export function ItemList({ rows, pickedBy, rowsInSight, header, empty, onOpen }: Props) {
  const { t } = useWording();
  const today = useToday();
  const day = typeof pickedBy === 'string' ? pickedBy : undefined;
  // A new choice paints the rows in sight first, and those below them afterwards.
  const isJustPicked = useDeferredValue(pickedBy) !== pickedBy;
  return (
    <FlatList
      data={isJustPicked ? rows.slice(0, rowsInSight) : rows}
      renderItem={({ item: row }) =>
        'count' in row ? (
          <GroupHeading
            label={t(row.id === 'done' || row.id === 'archived' ? `status.${row.id}` : `group.${row.id}`)}
            count={row.count}
          />
        ) : (
          <ItemRow item={row} dueDate={day} today={today} onOpen={onOpen} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={rowsInSight}
      windowSize={5}
      // Clipping would take the focus from the search box in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: useGutter() }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: LIST_FOOT },
  heading: { paddingTop: space.m, paddingBottom: space.s },
});
