import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { radius, space } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import type { Month } from '../../rules/day';
import { layout } from '../base/layout';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const BAR_WIDTH = 24;
const BAR_HEIGHT = 72;
const HEADROOM = space.s;

interface Props {
  firstMonth: Month;
  amounts: readonly number[];
  largest: number;
  currency: string;
  chosen: Month | undefined;
  onChoose: (month: Month) => void;
}

/** The chart draws only the bars. Our own columns over it are named, translated and large enough to tap. */
export function ForecastBars({ firstMonth, amounts, largest, currency, chosen, onChoose }: Props) {
  const { format } = useWording();
  const { action, gauge, hairline } = usePalette();
  const [width, setWidth] = useState(0);
  const spacing = width / amounts.length - BAR_WIDTH;

  return (
    <View style={styles.columns} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={[styles.chart, { paddingLeft: spacing / 2, borderColor: hairline }]}>
        {width > 0 && (
          <BarChart
            data={amounts.map((amount, index) => ({
              value: amount > 0 ? Math.max(3, (100 * amount) / largest) : 0,
              frontColor: firstMonth + index === chosen ? gauge : action,
            }))}
            maxValue={100}
            width={width}
            height={BAR_HEIGHT}
            barWidth={BAR_WIDTH}
            barBorderRadius={4}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      {amounts.map((amount, index) => {
        const month = firstMonth + index;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={month === chosen}
            aria-label={`${format.month(month)}: ${format.money(amount, currency)}`}
            onPress={() => onChoose(month)}
            style={[layout.fill, styles.column]}
          >
            {month === chosen && (
              <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: gauge }]} />
            )}
            <Text variant="column" centred>
              {format.shortMonth(month)}
            </Text>
            <Text variant="column" ink="quiet" centred>
              {format.roughMoney(amount, currency)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', marginHorizontal: -space.s },
  chart: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BAR_HEIGHT + HEADROOM,
    paddingTop: HEADROOM,
    borderBottomWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  column: { paddingTop: BAR_HEIGHT + HEADROOM + space.xs, paddingBottom: space.xs },
  ring: { borderWidth: 1.5, borderRadius: radius.day },
});
