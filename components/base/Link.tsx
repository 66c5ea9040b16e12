import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LinkProps {
  label: string;
  resting?: boolean;
  onPress: () => void;
}

export function Link({ label, ...touch }: LinkProps) {
  return (
    <Touchable {...touch} style={[layout.centre, styles.link]}>
      {/* A border, because Android cannot colour an underline. */}
      <Text variant="emphasis" centred style={[styles.underline, { borderColor: usePalette().gold }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_SIZE, maxWidth: '100%', paddingHorizontal: space.s },
  underline: { borderBottomWidth: 2 },
});
