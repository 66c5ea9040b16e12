import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useAdapters } from '../../context/adapters';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { PIN_LENGTH } from '../../rules/lockout';
import { Icon } from '../base/Icon';
import { layout } from '../base/layout';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const KEY_SIZE = 72;

interface Props {
  digits: string;
  disabled: boolean;
  onChange: (edit: (digits: string) => string) => void;
  onConfirm: () => void;
}

export function Keypad({ digits, disabled, onChange, onConfirm }: Props) {
  const { t } = useWording();
  const { panel, hairline, action } = usePalette();
  const { system } = useAdapters();

  const press = (edit: (digits: string) => string) => () => {
    system.haptic('light');
    onChange(edit);
  };
  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={press((typed) => (typed + digit).slice(0, PIN_LENGTH.max))}
      style={[layout.centre, styles.key, styles.digit, { backgroundColor: panel, borderColor: hairline }]}
    >
      <Text variant="section">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={styles.keys}>
      {[...'123456789'].map(digitKey)}
      <Touchable
        aria-label={t('pin.backspace')}
        disabled={disabled || digits === ''}
        onPress={press((typed) => typed.slice(0, -1))}
        style={[layout.centre, styles.key]}
      >
        <Icon glyph="backspace" size={26} />
      </Touchable>
      {digitKey('0')}
      <Touchable
        aria-label={t('pin.confirm')}
        disabled={disabled || digits.length < PIN_LENGTH.min}
        onPress={onConfirm}
        style={[layout.centre, styles.key, { backgroundColor: action }]}
      >
        <Icon glyph="check" ink="onAction" size={28} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.s,
    columnGap: space.l,
    width: 3 * (KEY_SIZE + space.l),
  },
  key: { width: KEY_SIZE, height: KEY_SIZE, borderRadius: radius.full },
  digit: { borderWidth: 1 },
});
