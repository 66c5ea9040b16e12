import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../components/base/Button';
import { ButtonRow } from '../components/base/ButtonRow';
import { Link } from '../components/base/Link';
import { Page } from '../components/base/Page';
import { StackScreen } from '../components/base/StackScreen';
import { DeleteButton } from '../components/items/DeleteButton';
import { ItemFacts } from '../components/items/ItemFacts';
import { ItemHero } from '../components/items/ItemHero';
import { RenewalHistory } from '../components/items/RenewalHistory';
import { UndoBar } from '../components/items/UndoBar';
import { ComingReminders } from '../components/reminders/ComingReminders';
import { useAdapters } from '../context/adapters';
import { useAttempt } from '../context/attempt';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useCooldown } from '../hooks/useCooldown';
import { useItem } from '../hooks/useHousehold';
import { useSignal } from '../hooks/useSignal';
import { useToday } from '../hooks/useToday';
import type { Item } from '../rules/item';
import type { ScreenProps } from './routes';

function Detail({ item }: { item: Item }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { system } = useAdapters();
  const { items } = useServices();
  const attempt = useAttempt();
  const today = useToday();
  const [isCooling, beginCooldown] = useCooldown();
  const wasJustRenewed = useSignal(items.lastRenewal)?.after === item;
  const { id } = item;
  const isActive = item.status === 'active';

  const moveOn = async (action: () => Promise<void>) => {
    beginCooldown();
    if (await attempt(action)) system.haptic('success');
  };

  return (
    <StackScreen title={t('detail.title')} footer={wasJustRenewed && <UndoBar renewed={item} />}>
      <Page>
        <ItemHero item={item} today={today}>
          {isActive ? (
            <Button
              pill
              kind="gold"
              glyph="check"
              label={t('detail.markRenewed')}
              resting={isCooling}
              onPress={() => moveOn(() => items.renew(item))}
            />
          ) : (
            <Button
              pill
              kind="outlined"
              label={t('detail.reactivate')}
              resting={isCooling}
              onPress={() => moveOn(() => items.setStatus(id, 'active'))}
            />
          )}
          {isActive && <Link label={t('renew.title')} onPress={() => navigation.navigate('Renew', { id })} />}
          {item.status === 'done' && (
            <Link label={t('detail.addNext')} onPress={() => navigation.navigate('Editor', { copyOf: id })} />
          )}
        </ItemHero>
        <ItemFacts item={item} today={today} />
        <ButtonRow
          buttons={[
            {
              kind: 'outlined',
              glyph: 'edit',
              label: t('detail.edit'),
              onPress: () => navigation.navigate('Editor', { id }),
            },
            {
              kind: 'outlined',
              glyph: 'content-copy',
              label: t('detail.duplicate'),
              onPress: () => navigation.navigate('Editor', { copyOf: id, dueDate: item.dueDate }),
            },
            isActive && {
              kind: 'outlined',
              glyph: 'archive',
              label: t('detail.archive'),
              onPress: () => attempt(() => items.setStatus(id, 'archived')),
            },
          ]}
        />
        {isActive && <ComingReminders item={item} />}
        <RenewalHistory item={item} />
        <DeleteButton item={item} />
      </Page>
    </StackScreen>
  );
}

export function DetailScreen({ navigation, route }: ScreenProps<'Detail'>) {
  const { id } = route.params;
  const { absence } = useServices();
  const item = useItem(id);
  const isOrphaned = useIsFocused() && !item;

  useEffect(() => {
    if (isOrphaned) navigation.goBack();
  }, [isOrphaned, navigation]);
  // Home need not point out an item that has just been looked at.
  useEffect(() => () => absence.dismiss(id), [absence, id]);

  return item ? <Detail key={id} item={item} /> : null;
}
