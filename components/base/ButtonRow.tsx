import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { layout } from './layout';

/** Buttons of equal width, two to a line, or one where the labels need the room. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false)[] }) {
  return (
    <View style={layout.wrap}>
      {buttons.map((button) => button && <Button key={button.label} small style={styles.half} {...button} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '45%' },
});
