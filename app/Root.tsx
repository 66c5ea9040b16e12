import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogLayer } from '../components/base/DialogLayer';
import { FirstSavePrompts } from '../components/reminders/FirstSavePrompts';
import { FONTS } from '../constants/fonts';
import { AdaptersContext, type ScreenAdapters, useAdapters } from '../context/adapters';
import { PaletteProvider } from '../context/palette';
import { ServicesContext } from '../context/services';
import { WordingProvider } from '../context/wording';
import { useLoaded } from '../hooks/useLoaded';
import { useSignal } from '../hooks/useSignal';
import { languageToSpeak } from '../rules/settings';
import { openServices, type Services } from '../services/services';
import { NewerDatabaseError } from '../services/storage/migrations';
import { CrashBoundary } from './CrashBoundary';
import { FailureScreen } from './FailureScreen';
import { LockGate } from './LockGate';
import { Navigator } from './Navigator';

function Running({ services }: { services: Services }) {
  useEffect(() => services.lock.guard(), [services]);
  useEffect(() => services.keepCurrent(), [services]);
  useEffect(() => services.arrivals.listen(), [services]);
  return (
    <ServicesContext value={services}>
      <WordingProvider language={useSignal(services.language)}>
        <CrashBoundary>
          <LockGate key={useSignal(services.eraser.erasures)}>
            <DialogLayer>
              <Navigator />
              <FirstSavePrompts />
            </DialogLayer>
          </LockGate>
        </CrashBoundary>
      </WordingProvider>
    </ServicesContext>
  );
}

function Starting() {
  const adapters = useAdapters();
  const { system } = adapters;
  const [hasFonts, fontError] = useFonts({ ...FONTS, ...MaterialIcons.font });
  const { value: services, error, retry } = useLoaded(useCallback(() => openServices(adapters), [adapters]));
  // The system's fonts will do if ours fail to load.
  const isSettled = Boolean((hasFonts || fontError) && (services ?? error));

  useEffect(() => {
    if (fontError) system.logError(fontError);
    if (isSettled) system.hideSplash();
  }, [fontError, isSettled, system]);

  if (!isSettled) return null;
  if (services) return <Running services={services} />;
  return (
    <WordingProvider language={languageToSpeak('system', system.languages())}>
      <FailureScreen kind={error instanceof NewerDatabaseError ? 'newer' : 'open'} onRetry={retry} />
    </WordingProvider>
  );
}

export function Root({ adapters }: { adapters: ScreenAdapters }) {
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteProvider>
          <StatusBar style="auto" />
          <Starting />
        </PaletteProvider>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}
