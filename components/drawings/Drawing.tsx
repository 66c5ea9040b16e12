import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../context/palette';

/** The 200×160 canvas and soft backdrop that the drawings share. */
export function Drawing({ width = 220, children }: { width?: number; children: ReactNode }) {
  const { sky } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={82} r={74} fill={sky} opacity={0.55} />
        <Circle cx={20} cy={44} r={6} fill={sky} />
        <Circle cx={184} cy={58} r={4} fill={sky} />
        {children}
      </Svg>
    </View>
  );
}
