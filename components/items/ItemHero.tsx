import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { type Day, daysBetween } from '../../rules/day';
import type { Item } from '../../rules/item';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { CategoryDisc } from './CategoryDisc';
import { standingOf } from './standing';

function useHero(item: Item, today: Day) {
  const palette = usePalette();
  const { label, tone } = standingOf(item, daysBetween(today, item.dueDate), useWording());
  return {
    label,
    tone,
    frame: [styles.hero, { backgroundColor: palette.chosen, borderColor: palette.tones[tone].ink }],
  };
}

export function ItemHero({ item, today, children }: { item: Item; today: Day; children: ReactNode }) {
  const { t } = useWording();
  const { label, tone, frame } = useHero(item, today);
  return (
    <View style={[frame, layout.stack]}>
      <View style={layout.spread}>
        <Pill label={t(`category.${item.category}`)} tone={item.category} />
        <CategoryDisc category={item.category} size={52} />
      </View>
      <View style={styles.headline}>
        <Text variant="figure" ink={tone}>
          {label}
        </Text>
        <Text variant="button">{item.title}</Text>
      </View>
      {children}
    </View>
  );
}

/** Home's compact hero. */
export function NextUpHero({
  item,
  today,
  onOpen,
}: {
  item: Item;
  today: Day;
  onOpen: (id: string) => void;
}) {
  const { t, format } = useWording();
  const { label, tone, frame } = useHero(item, today);
  return (
    <Touchable onPress={() => onOpen(item.id)} style={[frame, layout.roomyRow]}>
      <View style={layout.fill}>
        <Note>{`${t('home.nextUp')} · ${format.day(item.dueDate)}`}</Note>
        <Text variant="title" ink={tone}>
          {item.dueDate === today ? label : t('span.left', { span: label })}
        </Text>
        <Text variant="button" numberOfLines={1}>
          {item.title}
        </Text>
      </View>
      <CategoryDisc category={item.category} size={52} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.m, borderRadius: radius.hero, borderWidth: 2 },
  headline: { marginTop: -space.s, marginBottom: space.s },
});
