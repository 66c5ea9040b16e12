import { StyleSheet, View } from 'react-native';
import { radius, TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { type Day, dayOfMonth } from '../../rules/day';
import type { Category } from '../../rules/item';
import { layout } from '../base/layout';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const MAX_DOTS = 3;

interface Props {
  day: Day;
  isToday: boolean;
  isChosen: boolean;
  categories: readonly Category[];
  onPress: (day: Day) => void;
}

export function DayTile({ day, isToday, isChosen, categories, onPress }: Props) {
  const { t, format } = useWording();
  const { page, action, sky, tones } = usePalette();
  const spoken = [
    format.longDay(day),
    ...(isToday ? [t('span.today')] : []),
    ...categories.map((category) => t(`category.${category}`)),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken.join(', ')}
      onPress={() => onPress(day)}
      style={[layout.centre, styles.tile, { backgroundColor: page, borderColor: isChosen ? action : page }]}
    >
      <View style={[layout.centre, styles.number, isToday && { backgroundColor: sky }]}>
        <Text variant="label" numberOfLines={1}>
          {dayOfMonth(day)}
        </Text>
      </View>
      <View style={styles.dots}>
        {categories.slice(0, MAX_DOTS).map((category) => (
          <View key={category} style={[styles.dot, { backgroundColor: tones[category].ink }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    minHeight: TOUCH_SIZE,
    marginHorizontal: 1.5,
    borderRadius: radius.day,
    borderWidth: 2,
  },
  number: { minWidth: 28, minHeight: 28, borderRadius: radius.full, overflow: 'hidden' },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 10 },
  dot: { width: 7, height: 7, borderRadius: radius.full },
});
