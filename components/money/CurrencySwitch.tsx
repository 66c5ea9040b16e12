import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { layout } from '../base/layout';
import { Panel } from '../base/Panel';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface Props {
  currencies: readonly string[];
  chosen: string;
  onChoose: (currency: string) => void;
}

export function CurrencySwitch({ currencies, chosen, onChoose }: Props) {
  const { sky } = usePalette();
  return (
    <Panel role="radiogroup" aria-label={useWording().t('currency.label')} style={styles.track}>
      {currencies.map((code) => (
        <Touchable
          key={code}
          role="radio"
          aria-checked={code === chosen}
          onPress={() => onChoose(code)}
          style={[layout.centre, styles.segment, code === chosen && { backgroundColor: sky }]}
        >
          <Text variant={code === chosen ? 'group' : 'body'}>{code}</Text>
        </Touchable>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 2, borderRadius: radius.hero + 3 },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    minWidth: 80,
    paddingHorizontal: space.s,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
});
