import { radius } from '../constants/theme';
import { SMALLEST_SIZE, type WidgetSize } from './definition';

// Each `leastHeight` holds the header and three rows at one and a half times the text size, for Indic vowel marks.
const ONE_LINE_ROWS = {
  leastHeight: SMALLEST_SIZE.height,
  isDateBelow: false,
  top: 4,
  gap: 2,
  inset: 8,
  rowRadius: radius.control,
  pillPadding: 1,
  mainText: 13,
  smallText: 11,
};

const TWO_LINE_ROWS = {
  leastHeight: 176,
  isDateBelow: true,
  top: 8,
  gap: 4,
  inset: 12,
  rowRadius: radius.card,
  pillPadding: 3,
  mainText: 14,
  smallText: 12,
};

export type Metrics = ReturnType<typeof metricsFor>;

/** A widget cannot scroll, so its text follows the phone's text size only as far as there is room. */
export function metricsFor({ width, height }: WidgetSize, fontScale: number) {
  const metrics = height >= TWO_LINE_ROWS.leastHeight ? TWO_LINE_ROWS : ONE_LINE_ROWS;
  const scale = Math.min(fontScale, height / metrics.leastHeight, width / SMALLEST_SIZE.width);
  return { ...metrics, mainText: metrics.mainText * scale, smallText: metrics.smallText * scale };
}
