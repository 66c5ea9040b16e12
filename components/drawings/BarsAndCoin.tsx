import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../context/palette';
import { Drawing } from './Drawing';

export function BarsAndCoin() {
  const { action, panel, gold, onGold, strong } = usePalette();
  return (
    <Drawing>
      <Rect x={48} y={92} width={26} height={36} rx={7} fill={panel} stroke={action} strokeWidth={3} />
      <Rect x={86} y={70} width={26} height={58} rx={7} fill={panel} stroke={action} strokeWidth={3} />
      <Rect x={123} y={38} width={29} height={91} rx={8} fill={action} />
      <Path d="M38 139h124" stroke={strong} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={62} cy={52} r={22} fill={gold} />
      <Circle cx={62} cy={52} r={13} fill="none" stroke={onGold} strokeWidth={3} opacity={0.5} />
    </Drawing>
  );
}
