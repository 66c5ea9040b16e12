import { View } from 'react-native';
import { useWording } from '../../context/wording';
import { useToday } from '../../hooks/useToday';
import { COVER_MONTHS, purchaseDateAmong } from '../../rules/cover';
import { addMonths, type Day } from '../../rules/day';
import type { Reading } from '../../services/scan/scanner';
import { Chip } from '../base/Chip';
import { Labelled } from '../base/Labelled';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Panel } from '../base/Panel';
import { FramedReceipt } from '../drawings/FramedReceipt';

export function FoundDates({ dates, chosen, onUse }: Reading & { onUse: (day: Day) => void }) {
  const { t, format } = useWording();
  const bought = purchaseDateAmong(dates, useToday());
  return (
    <>
      <View style={layout.centre}>
        <FramedReceipt width={140} />
      </View>
      <Panel>
        <Labelled choices label={t('scan.tapOne')}>
          {dates.map(({ date, label }) => (
            <Chip
              key={date}
              label={format.day(date)}
              caption={t(`scan.label.${label}`)}
              glyph={date === chosen ? 'check-circle' : undefined}
              chosen={date === chosen}
              onPress={() => onUse(date)}
            />
          ))}
        </Labelled>
        {bought && (
          <Labelled label={t('scan.fromPurchase', { date: format.day(bought) })}>
            {COVER_MONTHS.map((months) => (
              <Chip
                key={months}
                label={format.months(months)}
                caption={format.day(addMonths(bought, months))}
                onPress={() => onUse(addMonths(bought, months))}
              />
            ))}
          </Labelled>
        )}
      </Panel>
      <Note centred>{t('scan.deleted')}</Note>
    </>
  );
}
