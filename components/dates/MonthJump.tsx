import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../context/wording';
import { FIRST_YEAR, LAST_YEAR, type Month, monthAt, yearOf } from '../../rules/day';
import { Chip } from '../base/Chip';
import { layout } from '../base/layout';
import { steppedValue, Stepper } from '../base/Stepper';

const YEARS = { min: FIRST_YEAR, max: LAST_YEAR };

export function MonthJump({ month, onJump }: { month: Month; onJump: (month: Month) => void }) {
  const { t, format } = useWording();
  const [typedYear, setTypedYear] = useState(String(yearOf(month)));
  const january = monthAt(steppedValue(typedYear, YEARS) ?? yearOf(month), 1);
  return (
    <View style={layout.roomy}>
      <Stepper label={t('dates.year')} value={typedYear} onChange={setTypedYear} {...YEARS} />
      <View style={layout.wrap}>
        {Array.from({ length: 12 }, (_, index) => january + index).map((option) => (
          <View key={option} style={styles.month}>
            <Chip
              label={format.shortMonth(option)}
              spokenAs={format.month(option)}
              chosen={option === month}
              onPress={() => onJump(option)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, minWidth: '30%' },
});
