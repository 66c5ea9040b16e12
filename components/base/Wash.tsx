import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../context/palette';

/** The ground of a screen: mist fading into the page. */
export function Wash({ circles }: { circles?: boolean }) {
  const { mist, page, sky } = usePalette();
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={mist} />
            <Stop offset="0.45" stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
        {circles && <Circle cx="95%" cy="6%" r={130} fill={sky} opacity={0.4} />}
        {circles && <Circle cx="2%" cy="92%" r={110} fill={sky} opacity={0.25} />}
      </Svg>
    </View>
  );
}
