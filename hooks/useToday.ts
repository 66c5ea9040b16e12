import { useServices } from '../context/services';
import { useSignal } from './useSignal';

export const useToday = () => useSignal(useServices().today);
