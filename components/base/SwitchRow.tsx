import { StyleSheet, View } from 'react-native';
import { radius, TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { layout } from './layout';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, which the platform's small switch alone would not be. */
export function SwitchRow({ label, hint, value, onChange }: Props) {
  const { action, onAction, page, edge } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={[layout.roomyRow, styles.row]}
    >
      <View style={layout.fill}>
        <Text variant="emphasis">{label}</Text>
        {hint !== undefined && <Note>{hint}</Note>}
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? action : page, borderColor: value ? action : edge },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? onAction : edge }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE },
  track: { width: 52, padding: 3, borderRadius: radius.full, borderWidth: 2 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.full },
});
