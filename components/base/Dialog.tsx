import { type ReactNode, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../constants/theme';
import { useAdapters } from '../../context/adapters';
import { useSetOverlay } from '../../context/overlays';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { useCooldown } from '../../hooks/useCooldown';
import { useGutter } from '../../hooks/useGutter';
import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  text?: string;
  onClose: () => void;
  closeLabel?: string;
  confirm?: ButtonProps;
  children?: ReactNode;
}

function DialogCard({ title, text, onClose, closeLabel, confirm, children }: Props) {
  const { t } = useWording();
  const { scrim, panel } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { system } = useAdapters();
  const padding = useGutter();
  const [resting] = useCooldown({ fromMount: confirm?.kind === 'danger' });
  // Subscribed once: the newest handler wins, and a lock that comes up later must stay the newest.
  const close = useEffectEvent(onClose);
  useEffect(() => system.onBackPress(() => close()), [system]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: scrim }]}>
      <View style={[layout.fill, layout.centre, styles.margin, { marginTop: top, marginBottom: bottom }]}>
        <View role="dialog" aria-modal aria-label={title} style={[styles.card, { backgroundColor: panel }]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.roomy, { padding }]}
          >
            <Text role="heading" variant="section">
              {title}
            </Text>
            {text !== undefined && <Text>{text}</Text>}
            {children}
            <ButtonRow
              buttons={[
                { kind: 'outlined', label: closeLabel ?? t('common.cancel'), onPress: onClose },
                confirm ? { ...confirm, resting } : false,
              ]}
            />
          </ScrollView>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Shows above every screen for as long as it is rendered. */
export function Dialog(props: Props) {
  const id = useId();
  const setOverlay = useSetOverlay();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(id, null);
  }, [id, setOverlay]);
  useLayoutEffect(() => setOverlay(id, <DialogCard {...props} />), [id, props, setOverlay]);
  return null;
}

const styles = StyleSheet.create({
  margin: { padding: space.s },
  card: { width: '100%', maxWidth: 420, maxHeight: '100%', borderRadius: radius.hero, overflow: 'hidden' },
});
