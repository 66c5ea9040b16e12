import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/base/Icon';
import { layout } from '../components/base/layout';
import { Text } from '../components/base/Text';
import { Touchable } from '../components/base/Touchable';
import type { Glyph } from '../constants/glyphs';
import { radius, space } from '../constants/theme';
import { usePalette } from '../context/palette';
import { useWording } from '../context/wording';
import type { TabRoutes } from './routes';

const TAB_GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Home: 'home',
  Calendar: 'calendar-today',
  Money: 'account-balance-wallet',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWording();
  const { panel, hairline, gold } = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: panel, borderColor: hairline, paddingBottom: insets.bottom }]}
    >
      {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
        const isActive = index === state.index;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={[layout.fill, layout.centre, styles.tab]}
          >
            <View style={[layout.centre, styles.pill, isActive && { backgroundColor: gold }]}>
              <Icon glyph={TAB_GLYPHS[name]} ink={isActive ? 'onGold' : 'quiet'} />
            </View>
            <Text variant="column" ink={isActive ? 'strong' : 'quiet'}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { minHeight: 64, gap: 2, paddingTop: space.xs },
  pill: { width: 56, height: 30, borderRadius: radius.full, overflow: 'hidden' },
});
