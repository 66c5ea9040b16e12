import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import type { Spending } from '../../rules/spending';
import { Fact } from '../base/Fact';
import { layout } from '../base/layout';
import { Panel } from '../base/Panel';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';

/** Smaller type for a longer amount, which cannot wrap. */
function variantFor({ length }: string) {
  if (length <= 11) return 'figure';
  return length <= 13 ? 'title' : 'button';
}

export function TotalCard({ spending, currency }: { spending: Spending; currency: string }) {
  const { t, format } = useWording();
  const { monthly, yearly, oneOffs, overdue } = spending;
  const money = (amount: number) => format.money(amount, currency);
  return (
    <Panel style={[layout.tight, styles.card]}>
      <View style={[styles.stripe, { backgroundColor: usePalette().action }]} />
      <View style={layout.spread}>
        <Text role="heading" variant="group">
          {t('money.monthly')}
        </Text>
        <Pill label={currency} tone="warranty" />
      </View>
      <Text variant={variantFor(money(monthly))}>{money(monthly)}</Text>
      <Fact label={t('money.yearly')} value={money(yearly)} />
      {oneOffs > 0 && <Fact label={t('money.oneOffs')} value={money(oneOffs)} />}
      {oneOffs > 0 && <Fact label={t('money.withOneOffs')} value={money(monthly + oneOffs)} />}
      {overdue > 0 && <Fact label={t('money.overdue')} value={money(overdue)} ink="red" />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 22, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 6 },
});
