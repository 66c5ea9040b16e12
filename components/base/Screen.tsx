import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/palette';
import { layout } from './layout';

interface Props {
  ground?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
  children: ReactNode;
}

/** Keeps a screen's content clear of the system's bars and the keyboard. */
export function Screen({ ground, aboveTabs, children }: Props) {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const foot = aboveTabs ? 0 : bottom;
  return (
    // Padding on Android too, where an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-foot}
      style={[layout.fill, { backgroundColor: usePalette().page }]}
    >
      {ground}
      <View
        style={[
          layout.fill,
          { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: foot },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
