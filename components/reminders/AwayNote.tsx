import { useMemo } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useItems } from '../../hooks/useHousehold';
import { useSignal } from '../../hooks/useSignal';
import { Chip } from '../base/Chip';
import { FirstFew } from '../base/FirstFew';
import { layout } from '../base/layout';
import { WarningRow } from '../base/WarningRow';

export function AwayNote({ onOpen }: { onOpen: (id: string) => void }) {
  const { t } = useWording();
  const { absence } = useServices();
  const reminded = useSignal(absence.reminded);
  const items = useItems();
  const waiting = useMemo(() => {
    const dueDates = new Map(reminded.map(({ id, dueDate }) => [id, dueDate]));
    return dueDates.size === 0
      ? []
      : items.filter(
          ({ id, dueDate, status, autoRenew }) =>
            status === 'active' && (autoRenew ? dueDates.has(id) : dueDates.get(id) === dueDate),
        );
  }, [items, reminded]);

  if (waiting.length === 0) return null;
  return (
    <WarningRow
      glyph="history"
      text={t('home.away', { count: waiting.length })}
      onDismiss={() => absence.dismiss()}
    >
      <View style={layout.wrap}>
        <FirstFew of={waiting} count={3}>
          {({ id, title }) => <Chip key={id} label={title} onPress={() => onOpen(id)} />}
        </FirstFew>
      </View>
    </WarningRow>
  );
}
