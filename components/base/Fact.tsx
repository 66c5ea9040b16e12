import { View } from 'react-native';
import type { Ink } from '../../constants/palette';
import { layout } from './layout';
import { Text } from './Text';

export function Fact({ label, value, ink }: { label: string; value: string | number; ink?: Ink }) {
  return (
    <View style={layout.spread}>
      <Text ink="quiet">{label}</Text>
      <Text variant="emphasis" ink={ink}>
        {value}
      </Text>
    </View>
  );
}
