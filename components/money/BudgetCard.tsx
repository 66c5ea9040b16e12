import { useState } from 'react';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useHousehold } from '../../hooks/useHousehold';
import { amountText, readOptionalAmount } from '../../rules/amount';
import { budgetState } from '../../rules/spending';
import { Fact } from '../base/Fact';
import { layout } from '../base/layout';
import { Meter } from '../base/Meter';
import { Panel } from '../base/Panel';
import { Text } from '../base/Text';
import { AmountField } from './AmountField';

const INKS = {
  within: { bar: 'action', words: 'green' },
  near: { bar: 'gauge', words: 'amber' },
  over: { bar: 'red', words: 'red' },
} as const;

export function BudgetCard({ spend, currency }: { spend: number; currency: string }) {
  const { t, format } = useWording();
  const { money } = useServices();
  const attempt = useAttempt();
  const limit = useHousehold(
    ({ budgets }) => budgets.find((budget) => budget.currency === currency)?.monthlyLimit ?? null,
  );
  const [typing, setTyping] = useState<{ text: string; limitBefore: number | null }>();
  const isWrong = Number.isNaN(readOptionalAmount(typing?.text ?? '', currency));
  const state = budgetState(spend, limit ?? 0);

  // Saved as it is typed, since leaving the tab need not take the focus from the field.
  function change(text: string) {
    const limitBefore = typing ? typing.limitBefore : limit;
    const typed = readOptionalAmount(text, currency);
    setTyping({ text, limitBefore });
    void attempt(() => money.setBudget(currency, Number.isNaN(typed) ? limitBefore : typed));
  }

  return (
    <Panel title={t('money.thisMonth')} style={layout.stack}>
      <Fact label={t('money.dueThisMonth')} value={format.money(spend, currency)} />
      {limit !== null && (
        <>
          <Meter share={spend / Math.max(limit, 1)} ink={INKS[state].bar} />
          <Text variant="label" ink={INKS[state].words}>
            {t(`money.budgetState.${state}`, { amount: format.money(Math.abs(limit - spend), currency) })}
          </Text>
        </>
      )}
      <AmountField
        label={t('money.budget')}
        currency={currency}
        value={typing?.text ?? amountText(limit, currency)}
        onChangeText={change}
        onBlur={() => !isWrong && setTyping(undefined)}
        wrong={isWrong}
      />
    </Panel>
  );
}
