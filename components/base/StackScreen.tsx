import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { useGutter } from '../../hooks/useGutter';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Screen } from './Screen';
import { Text } from './Text';

interface Props {
  title: string;
  /** Pinned to the foot of the screen, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({ title, footer, children }: Props) {
  const { t } = useWording();
  const navigation = useNavigation();
  const gutter = useGutter();
  const { hairline } = usePalette();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton glyph="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        <Text role="heading" variant="section" centred style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={layout.fill}>{children}</View>
      {footer && (
        <View style={[layout.stack, styles.footer, { paddingHorizontal: gutter, borderColor: hairline }]}>
          {footer}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  title: { flex: 1, marginRight: TOUCH_SIZE },
  footer: { paddingVertical: space.s, borderTopWidth: 1 },
});
