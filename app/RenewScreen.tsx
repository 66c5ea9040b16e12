import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button } from '../components/base/Button';
import { Chip } from '../components/base/Chip';
import { layout } from '../components/base/layout';
import { Page } from '../components/base/Page';
import { Panel } from '../components/base/Panel';
import { StackScreen } from '../components/base/StackScreen';
import { Tile } from '../components/base/Tile';
import { DateField } from '../components/dates/DateField';
import { LeaveGuard } from '../components/editor/LeaveGuard';
import { ItemLine } from '../components/items/ItemLine';
import { AmountField } from '../components/money/AmountField';
import type { Glyph } from '../constants/glyphs';
import { useAdapters } from '../context/adapters';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useItem } from '../hooks/useHousehold';
import { useSoleAttempt } from '../hooks/useTask';
import { useToday } from '../hooks/useToday';
import { amountText, readOptionalAmount } from '../rules/amount';
import type { Item } from '../rules/item';
import { type NextDue, renew, waysToRenew } from '../rules/renewal';
import { readTypedDate } from '../rules/scan';
import type { ScreenProps } from './routes';
import { useScannedDate } from './useScannedDate';

const GLYPHS: Record<NextDue['kind'], Glyph> = {
  onePeriod: 'check',
  fromToday: 'today',
  skipMissed: 'skip-next',
  chosen: 'edit-calendar',
};

function RenewForm({ item, isSettled }: { item: Item; isSettled: boolean }) {
  const { t, format } = useWording();
  const { items } = useServices();
  const { system } = useAdapters();
  const run = useSoleAttempt();
  const today = useToday();
  const [kind, setKind] = useState<NextDue['kind']>(item.recurrence === 'none' ? 'chosen' : 'onePeriod');
  const [typedDate, setTypedDate] = useState('');
  const [typedAmount, setTypedAmount] = useState(amountText(item.cost, item.currency));
  const [showsErrors, setShowsErrors] = useState(false);
  const scan = useScannedDate(setTypedDate);
  const date = readTypedDate(typedDate);
  const paid = readOptionalAmount(typedAmount, item.currency);
  const next: NextDue | null =
    kind === 'chosen' ? (date && date > item.dueDate ? { kind, date } : null) : { kind };

  async function confirm() {
    setShowsErrors(true);
    if (next && !Number.isNaN(paid) && (await run(() => items.renew(item, { next, paid }))))
      system.haptic('success');
  }

  const tile = (option: NextDue['kind'], label: string, caption?: string) => (
    <Tile
      key={option}
      glyph={GLYPHS[option]}
      label={label}
      caption={caption}
      chosen={option === kind}
      onPress={() => setKind(option)}
    />
  );

  return (
    <StackScreen title={t('renew.title')} footer={<Button label={t('renew.confirm')} onPress={confirm} />}>
      <Page>
        <ItemLine item={item} />
        <Panel title={t('renew.nextDate')} style={layout.stack}>
          {waysToRenew(item, today).map((way) => {
            const { status, dueDate } = renew(item, { next: way }, today).item;
            return status === 'done'
              ? tile(way.kind, t('renew.finish'))
              : tile(way.kind, t(`renew.${way.kind}`), format.day(dueDate));
          })}
          {tile('chosen', t('renew.chosen'))}
          {kind === 'chosen' && (
            <>
              <DateField
                label={t('renew.newDate')}
                value={typedDate}
                onChange={setTypedDate}
                wrong={showsErrors && !next}
                objection={t('renew.tooEarly', { date: format.day(item.dueDate) })}
              />
              <Chip glyph="document-scanner" label={t('scan.title')} onPress={scan} />
            </>
          )}
        </Panel>
        <Panel>
          <AmountField
            label={t('renew.paid')}
            hint={t('renew.paidHint')}
            currency={item.currency}
            value={typedAmount}
            onChangeText={setTypedAmount}
            wrong={showsErrors && Number.isNaN(paid)}
          />
        </Panel>
      </Page>
      <LeaveGuard hasChanges={!isSettled && (typedDate !== '' || paid !== item.cost)} />
    </StackScreen>
  );
}

export function RenewScreen({ navigation, route }: ScreenProps<'Renew'>) {
  const current = useItem(route.params.id);
  const [item] = useState(current);
  // Once the item has changed, here or from a notification, this form has nothing left to do.
  const isSettled = useIsFocused() && (!item || current !== item);
  useEffect(() => {
    if (isSettled) navigation.goBack();
  }, [isSettled, navigation]);
  return item ? <RenewForm item={item} isSettled={isSettled} /> : null;
}
