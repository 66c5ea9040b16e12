import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../context/palette';
import { Drawing } from './Drawing';

export function Padlock({ width }: { width?: number }) {
  const { action, gold, strong } = usePalette();
  return (
    <Drawing width={width}>
      <Path d="M76 74V56a24 24 0 0 1 48 0v18" fill="none" stroke={strong} strokeWidth={11} />
      <Rect x={58} y={68} width={84} height={66} rx={16} fill={action} />
      <Circle cx={100} cy={95} r={10} fill={gold} />
      <Path d="M100 98v17" stroke={gold} strokeWidth={8} strokeLinecap="round" />
    </Drawing>
  );
}
