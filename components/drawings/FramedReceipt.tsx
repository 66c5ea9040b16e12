import { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../context/palette';
import { Drawing } from './Drawing';

export function FramedReceipt({ width }: { width?: number }) {
  const { action, panel, sky, gold, strong } = usePalette();
  return (
    <Drawing width={width}>
      <Path
        d="M68 42a8 8 0 0 1 8-8h48a8 8 0 0 1 8 8v88l-11-7-10 7-11-7-11 7-10-7-11 7z"
        fill={panel}
        stroke={action}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path d="M82 54h36M82 68h24M82 82h32" stroke={sky} strokeWidth={6} strokeLinecap="round" />
      <Rect x={78} y={95} width={44} height={14} rx={5} fill={gold} />
      <Path
        d="M48 44V32a10 10 0 0 1 10-10h10M132 22h10a10 10 0 0 1 10 10v12M152 120v12a10 10 0 0 1-10 10h-10M68 142H58a10 10 0 0 1-10-10v-12"
        fill="none"
        stroke={strong}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Drawing>
  );
}
