import { useWindowDimensions } from 'react-native';
import { NARROW_SCREEN, space } from '../constants/theme';

export const useGutter = (): number => (useWindowDimensions().width < NARROW_SCREEN ? space.m : space.l);
