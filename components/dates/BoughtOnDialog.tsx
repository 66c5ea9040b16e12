import { useState } from 'react';
import { useWording } from '../../context/wording';
import { useToday } from '../../hooks/useToday';
import { COVER_MONTHS } from '../../rules/cover';
import { addMonths, type Day } from '../../rules/day';
import { readTypedDate } from '../../rules/scan';
import { Chip } from '../base/Chip';
import { Dialog } from '../base/Dialog';
import { Labelled } from '../base/Labelled';
import { steppedValue, Stepper } from '../base/Stepper';
import { DateField } from './DateField';

const MONTHS = { min: 1, max: 600 };

/** Works a due date out from the day of purchase and a length. */
export function BoughtOnDialog({ onUse, onClose }: { onUse: (day: Day) => void; onClose: () => void }) {
  const { t, format } = useWording();
  const [typedDate, setTypedDate] = useState(format.day(useToday()));
  const [typedMonths, setTypedMonths] = useState('12');
  const [wasTried, setTried] = useState(false);
  const bought = readTypedDate(typedDate);
  const months = steppedValue(typedMonths, MONTHS);
  const due = bought && months ? addMonths(bought, months) : null;
  return (
    <Dialog
      title={t('dates.fromPurchase')}
      onClose={onClose}
      confirm={{
        label: due ? t('dates.use', { date: format.day(due) }) : t('dates.workOut'),
        onPress: () => (due ? onUse(due) : setTried(true)),
      }}
    >
      <DateField
        label={t('dates.boughtOn')}
        value={typedDate}
        onChange={setTypedDate}
        wrong={wasTried && !bought}
      />
      <Labelled choices label={t('dates.lasts')}>
        {COVER_MONTHS.map((option) => (
          <Chip
            key={option}
            label={format.months(option)}
            chosen={option === months}
            onPress={() => setTypedMonths(String(option))}
          />
        ))}
      </Labelled>
      <Stepper label={t('dates.inMonths')} value={typedMonths} onChange={setTypedMonths} {...MONTHS} />
    </Dialog>
  );
}
