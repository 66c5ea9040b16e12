import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colourOf, type Ink } from '../../constants/palette';
import { usePalette } from '../../context/palette';

/** A bar filled to `share`, or one that keeps moving if no share is given. Words beside it say the same. */
export function Meter({ share, ink = 'action' }: { share?: number; ink?: Ink }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Bar
        progress={share}
        indeterminate={share === undefined}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        color={colourOf(palette, ink)}
        unfilledColor={palette.page}
      />
    </View>
  );
}
