import { View } from 'react-native';
import { layout } from './layout';
import { Meter } from './Meter';
import { Note } from './Note';

export function Working({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-live="polite" style={layout.tight}>
      <Meter />
      <Note centred>{label}</Note>
    </View>
  );
}
