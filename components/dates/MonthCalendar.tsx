import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../constants/theme';
import { useWording } from '../../context/wording';
import { FIRST_YEAR, LAST_YEAR, type Month, monthAt } from '../../rules/day';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { layout } from '../base/layout';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { type GridProps, MonthGrid } from './MonthGrid';
import { MonthJump } from './MonthJump';

export function MonthCalendar({
  onMonthChange,
  ...grid
}: GridProps & { onMonthChange: (month: Month) => void }) {
  const { t, format } = useWording();
  const [isJumping, setJumping] = useState(false);
  const { month } = grid;
  const show = (next: Month) => {
    setJumping(false);
    onMonthChange(next);
    AccessibilityInfo.announceForAccessibility(format.month(next));
  };
  return (
    <View style={layout.tight}>
      <View style={styles.bar}>
        <IconButton
          glyph="chevron-left"
          label={t('dates.previousMonth')}
          disabled={month <= monthAt(FIRST_YEAR, 1)}
          onPress={() => show(month - 1)}
        />
        <Touchable
          aria-label={t('dates.jump', { month: format.month(month) })}
          aria-expanded={isJumping}
          onPress={() => setJumping(!isJumping)}
          style={[layout.fill, layout.centre, styles.bar]}
        >
          <Text variant="button" centred style={layout.shrink}>
            {format.month(month)}
          </Text>
          <Icon glyph={isJumping ? 'arrow-drop-up' : 'arrow-drop-down'} />
        </Touchable>
        <IconButton
          glyph="chevron-right"
          label={t('dates.nextMonth')}
          disabled={month >= monthAt(LAST_YEAR, 12)}
          onPress={() => show(month + 1)}
        />
      </View>
      {isJumping ? <MonthJump month={month} onJump={show} /> : <MonthGrid {...grid} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZE },
});
