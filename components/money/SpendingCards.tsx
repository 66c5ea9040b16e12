import { useMemo, useState } from 'react';
import { useWording } from '../../context/wording';
import { useHousehold } from '../../hooks/useHousehold';
import { type Accounts, currenciesInUse, spendingOf } from '../../rules/spending';
import { Explainer } from '../base/Explainer';
import { BarsAndCoin } from '../drawings/BarsAndCoin';
import { BudgetCard } from './BudgetCard';
import { CurrencySwitch } from './CurrencySwitch';
import { ForecastCard } from './ForecastCard';
import { TotalCard } from './TotalCard';

function CurrencyCards(accounts: Accounts) {
  const spending = useMemo(() => spendingOf(accounts), [accounts]);
  return (
    <>
      <TotalCard spending={spending} currency={accounts.currency} />
      <BudgetCard spend={spending.dueThisMonth} currency={accounts.currency} />
      <ForecastCard forecast={spending.forecast} accounts={accounts} />
    </>
  );
}

export function SpendingCards(records: Omit<Accounts, 'currency'>) {
  const { t } = useWording();
  const preferred = useHousehold(({ settings }) => settings.defaultCurrency);
  const [picked, setPicked] = useState<string>();
  const currencies = currenciesInUse(records.items, records.renewals, preferred);
  const currency = currencies.find((code) => code === picked) ?? currencies[0];

  if (!currency)
    return <Explainer drawing={<BarsAndCoin />} title={t('money.emptyTitle')} text={t('money.emptyText')} />;
  return (
    <>
      {currencies.length > 1 && (
        <CurrencySwitch currencies={currencies} chosen={currency} onChoose={setPicked} />
      )}
      <CurrencyCards key={currency} currency={currency} {...records} />
    </>
  );
}
