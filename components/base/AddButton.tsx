import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { useGutter } from '../../hooks/useGutter';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

export function AddButton({ onPress }: { onPress: () => void }) {
  const { sky, action } = usePalette();
  return (
    <Touchable
      aria-label={useWording().t('common.add')}
      onPress={onPress}
      style={[
        layout.centre,
        styles.button,
        { right: useGutter(), backgroundColor: sky, borderColor: action },
      ]}
    >
      <Icon glyph="add" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: space.m,
    width: 64,
    height: 64,
    borderRadius: radius.full,
    borderWidth: 1.5,
  },
});
