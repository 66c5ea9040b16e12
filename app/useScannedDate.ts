import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';
import { useWording } from '../context/wording';
import type { ScanningRoute, StackRoutes } from './routes';

/** Returns a function that opens Scan. The date chosen there comes back as the text for a date field. */
export function useScannedDate(onDate: (text: string) => void): () => void {
  const { format } = useWording();
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes, ScanningRoute>>();
  const route = useRoute<RouteProp<StackRoutes, ScanningRoute>>();
  const scanned = route.params?.scanned;

  const receive = useEffectEvent((day: string) => {
    onDate(format.day(day));
    navigation.setParams({ scanned: undefined });
  });
  useEffect(() => {
    if (scanned) receive(scanned);
  }, [scanned]);

  return () => navigation.navigate('Scan', { returnTo: route.name });
}
