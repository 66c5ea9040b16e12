import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { LIST_FOOT, space } from '../../constants/theme';
import { useWording } from '../../context/wording';
import { useGutter } from '../../hooks/useGutter';
import { useToday } from '../../hooks/useToday';
import type { Day } from '../../rules/day';
import type { Item } from '../../rules/item';
import type { Heading } from '../../rules/itemList';
import { layout } from '../base/layout';
import { Text } from '../base/Text';
import { ItemRow } from './ItemRow';

interface Props {
  rows: readonly (Heading | Item)[];
  /** The day that every row falls on, in a list for one day. */
  day?: Day;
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

export function ItemList({ rows, day, header, empty, onOpen }: Props) {
  const { t } = useWording();
  const today = useToday();
  return (
    <FlatList
      data={rows}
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
      initialNumToRender={8}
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
