import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useIsCovered } from './Covered';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Disabled for too short a moment to be worth showing. */
  resting?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ onPress, style, role = 'button', disabled, resting, ...rest }: Props) {
  const isCovered = useIsCovered();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      disabled={disabled || resting || isCovered}
      focusable={!isCovered}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
