import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useGutter } from '../../hooks/useGutter';
import { layout } from './layout';
import { Screen } from './Screen';
import { Text } from './Text';
import { Wash } from './Wash';

export function TabScreen({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Screen aboveTabs ground={<Wash />}>
      <View style={[layout.spread, styles.header, { paddingHorizontal: useGutter() }]}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, alignContent: 'center', paddingVertical: space.s },
});
