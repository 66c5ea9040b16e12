import { StyleSheet, View } from 'react-native';
import { useWording } from '../../context/wording';
import { readWholeNumber } from '../../rules/digits';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { layout } from './layout';
import { Note } from './Note';
import { Text } from './Text';

interface Range {
  min: number;
  max: number;
}

interface Props extends Range {
  label: string;
  /** Text, since a half-typed number is not yet a number. */
  value: string;
  onChange: (value: string) => void;
  step?: number;
}

/** The stepper's number, or null while it is out of range. */
export function steppedValue(text: string, { min, max }: Range): number | null {
  const number = readWholeNumber(text);
  return number >= min && number <= max ? number : null;
}

export function Stepper({ label, value, onChange, min, max, step = 1 }: Props) {
  const { t } = useWording();
  const number = steppedValue(value, { min, max });
  const move = (by: number) =>
    onChange(String(Math.min(max, Math.max(min, (readWholeNumber(value) || 0) + by))));
  return (
    <View style={layout.tight}>
      <Text variant="label">{label}</Text>
      <View style={layout.row}>
        <IconButton
          filled
          glyph="remove"
          label={t('common.less', { name: label })}
          disabled={number === min}
          onPress={() => move(-step)}
        />
        <View style={layout.fill}>
          <Input
            label={label}
            value={value}
            onChangeText={onChange}
            wrong={number === null}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.number}
          />
        </View>
        <IconButton
          filled
          glyph="add"
          label={t('common.more', { name: label })}
          disabled={number === max}
          onPress={() => move(step)}
        />
      </View>
      {number === null && <Note wrong>{t('common.range', { min, max })}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  number: { textAlign: 'center' },
});
