import { View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

export function Fact({ label, value }: { label: string; value: string | number }) {
  return (
    <View style={layout.spread}>
      <Text ink="quiet">{label}</Text>
      <Text variant="emphasis">{value}</Text>
    </View>
  );
}
