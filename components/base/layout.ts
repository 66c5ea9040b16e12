import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

/** The arrangements that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  roomyRow: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  /** Two ends of a line, which drop to two lines when the text is large. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  tight: { gap: space.xs },
  stack: { gap: space.s },
  roomy: { gap: space.m },
});
