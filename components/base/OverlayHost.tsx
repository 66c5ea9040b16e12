import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlaysContext, type SetOverlay } from '../../context/overlays';
import { Covered } from './Covered';

/** Dialogs are drawn here rather than in a native modal, which is a window that the lock could not cover. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setOverlay = useCallback<SetOverlay>((id, node) => {
    setOverlays((current) => {
      const next = new Map(current).set(id, node);
      if (node === null) next.delete(id);
      return next;
    });
  }, []);

  return (
    <OverlaysContext value={setOverlay}>
      <Covered when={overlays.size > 0}>{children}</Covered>
      {[...overlays].map(([id, node], index) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          <Covered when={index < overlays.size - 1}>{node}</Covered>
        </View>
      ))}
    </OverlaysContext>
  );
}
