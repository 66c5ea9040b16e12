import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Covered } from '../components/base/Covered';
import { DialogLayer } from '../components/base/DialogLayer';
import { Wash } from '../components/base/Wash';
import { useAdapters } from '../context/adapters';
import { usePalette } from '../context/palette';
import { useServices } from '../context/services';
import { useSignal } from '../hooks/useSignal';
import { LockScreen } from './LockScreen';

/** Mounts the app only once it has been unlocked. After that it stays under the lock, so that drafts survive. */
export function LockGate({ children }: { children: ReactNode }) {
  const { lock } = useServices();
  const { system } = useAdapters();
  const { page } = usePalette();
  const gate = useSignal(lock.gate);
  const isShut = gate !== 'open';
  const [hasOpened, setOpened] = useState(false);
  if (!isShut && !hasOpened) setOpened(true);

  useEffect(() => {
    if (!isShut) return;
    Keyboard.dismiss();
    return system.onBackPress(system.leaveApp);
  }, [isShut, system]);

  return (
    <>
      <Covered when={isShut}>{hasOpened && children}</Covered>
      {isShut && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
          {gate === 'veiled' ? (
            <Wash />
          ) : (
            <DialogLayer>
              <LockScreen isUnreadable={gate === 'unreadable'} />
            </DialogLayer>
          )}
        </View>
      )}
    </>
  );
}
