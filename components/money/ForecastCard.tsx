import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../constants/theme';
import { useWording } from '../../context/wording';
import { useOpenItem } from '../../hooks/useOpenItem';
import type { Month } from '../../rules/day';
import { type Accounts, paymentsIn } from '../../rules/spending';
import { Fact } from '../base/Fact';
import { FirstFew } from '../base/FirstFew';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Panel } from '../base/Panel';
import { Touchable } from '../base/Touchable';
import { ItemLine } from '../items/ItemLine';
import { ForecastBars } from './ForecastBars';

// Six to a line, so that month names in Hindi and Bengali fit a narrow phone.
const MONTHS_A_LINE = 6;

function MonthPayments({ accounts, month }: { accounts: Accounts; month: Month }) {
  const { t } = useWording();
  const openItem = useOpenItem();
  const payments = useMemo(() => paymentsIn(accounts, month), [accounts, month]);
  return (
    <FirstFew of={payments}>
      {({ item, dueDate, amount, isPaid }, index) => (
        <Touchable key={index} onPress={() => openItem(item.id)} style={styles.payment}>
          <ItemLine
            item={{ ...item, dueDate, cost: amount, currency: accounts.currency }}
            remark={isPaid ? t('money.paid') : undefined}
          />
        </Touchable>
      )}
    </FirstFew>
  );
}

export function ForecastCard({ forecast, accounts }: { forecast: readonly number[]; accounts: Accounts }) {
  const { t, format } = useWording();
  const [chosen, setChosen] = useState<Month>();
  const { thisMonth, currency } = accounts;
  return (
    <Panel title={t('money.forecast')} style={layout.stack}>
      {[0, MONTHS_A_LINE].map((start) => (
        <ForecastBars
          key={start}
          firstMonth={thisMonth + start}
          amounts={forecast.slice(start, start + MONTHS_A_LINE)}
          largest={Math.max(...forecast)}
          currency={currency}
          chosen={chosen}
          onChoose={setChosen}
        />
      ))}
      {chosen === undefined || chosen < thisMonth ? (
        <Note>{t('money.tapHint')}</Note>
      ) : (
        <View style={layout.stack}>
          <Fact
            label={format.month(chosen)}
            value={format.money(forecast[chosen - thisMonth] ?? 0, currency)}
          />
          <MonthPayments key={chosen} accounts={accounts} month={chosen} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  payment: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
