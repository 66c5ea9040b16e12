import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../context/palette';
import { Drawing } from './Drawing';

const DAYS = Array.from({ length: 12 }, (_, index) => index);
const MARKED_DAY = 6;

export function CalendarAndBell() {
  const { action, panel, sky, gold, strong } = usePalette();
  return (
    <Drawing>
      <Rect x={42} y={30} width={104} height={102} rx={14} fill={panel} stroke={action} strokeWidth={3} />
      <Path d="M42 58V44a14 14 0 0 1 14-14h76a14 14 0 0 1 14 14v14z" fill={action} />
      <Path d="M68 22v16M120 22v16" stroke={strong} strokeWidth={7} strokeLinecap="round" />
      {DAYS.map((day) => (
        <Rect
          key={day}
          x={55 + (day % 4) * 21}
          y={68 + Math.floor(day / 4) * 20}
          width={15}
          height={14}
          rx={4}
          fill={day === MARKED_DAY ? gold : sky}
        />
      ))}
      <Circle cx={152} cy={141} r={7} fill={strong} />
      <Path
        d="M152 92c13 0 20 10 20 22v10l6 9c1 3 0 5-3 5h-46c-3 0-4-2-3-5l6-9v-10c0-12 7-22 20-22z"
        fill={action}
        stroke={panel}
        strokeWidth={3}
      />
    </Drawing>
  );
}
