import { useState } from 'react';
import { useWording } from '../../context/wording';
import { useCooldown } from '../../hooks/useCooldown';
import { LIMITS } from '../../rules/item';
import type { TimeOfDay } from '../../rules/wallTime';
import { Chip } from '../base/Chip';
import { Labelled } from '../base/Labelled';
import { Note } from '../base/Note';
import { TimeDialog } from '../dates/TimeDialog';
import { OffsetDialog } from './OffsetDialog';

interface Props {
  label: string;
  offsets: readonly number[];
  time: TimeOfDay;
  onOffsetsChange: (offsets: number[]) => void;
  onTimeChange: (time: TimeOfDay) => void;
}

/** How many days ahead to remind, and at what time. */
export function ReminderChoices({ label, offsets, time, onOffsetsChange, onTimeChange }: Props) {
  const { t, format } = useWording();
  const [dialog, setDialog] = useState<'offset' | 'time' | null>(null);
  const [isCooling, beginCooldown] = useCooldown();
  const close = () => setDialog(null);
  const add = (offset: number) => {
    onOffsetsChange([...offsets, offset].sort((a, b) => b - a));
    close();
  };
  const remove = (offset: number) => {
    beginCooldown();
    onOffsetsChange(offsets.filter((other) => other !== offset));
  };
  const setTime = (chosen: TimeOfDay) => {
    onTimeChange(chosen);
    close();
  };

  return (
    <>
      <Labelled label={label}>
        {offsets.map((offset) => (
          <Chip
            key={offset}
            label={format.offset(offset)}
            spokenAs={t('offsets.remove', { name: format.offset(offset) })}
            endGlyph="close"
            resting={isCooling}
            onPress={() => remove(offset)}
          />
        ))}
        {offsets.length < LIMITS.offsets ? (
          <Chip glyph="add" label={t('offsets.new')} onPress={() => setDialog('offset')} />
        ) : (
          <Note>{t('offsets.full', { max: LIMITS.offsets })}</Note>
        )}
      </Labelled>
      <Labelled label={t('offsets.time')}>
        <Chip
          glyph="schedule"
          endGlyph="arrow-drop-down"
          label={format.time(time)}
          spokenAs={`${t('offsets.time')}: ${format.time(time)}`}
          onPress={() => setDialog('time')}
        />
      </Labelled>
      {dialog === 'offset' && <OffsetDialog taken={offsets} onAdd={add} onClose={close} />}
      {dialog === 'time' && <TimeDialog time={time} onSet={setTime} onClose={close} />}
    </>
  );
}
