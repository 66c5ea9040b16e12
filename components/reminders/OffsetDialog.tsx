import { useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../../context/wording';
import { LIMITS } from '../../rules/item';
import { Chip } from '../base/Chip';
import { Dialog } from '../base/Dialog';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { steppedValue, Stepper } from '../base/Stepper';

const USUAL_OFFSETS = [0, 1, 3, 7, 14, 30, 60];
const DAYS = { min: 0, max: LIMITS.offsetDays };

interface Props {
  taken: readonly number[];
  onAdd: (offset: number) => void;
  onClose: () => void;
}

export function OffsetDialog({ taken, onAdd, onClose }: Props) {
  const { t, format } = useWording();
  const [typed, setTyped] = useState('2');
  const offset = steppedValue(typed, DAYS);
  const isTaken = offset !== null && taken.includes(offset);
  return (
    <Dialog
      title={t('offsets.new')}
      onClose={onClose}
      confirm={{
        label: t('common.add'),
        disabled: offset === null || isTaken,
        onPress: () => offset !== null && onAdd(offset),
      }}
    >
      <View style={layout.wrap}>
        {USUAL_OFFSETS.filter((usual) => !taken.includes(usual)).map((usual) => (
          <Chip key={usual} label={format.offset(usual)} onPress={() => onAdd(usual)} />
        ))}
      </View>
      <Stepper label={t('offsets.daysBefore')} value={typed} onChange={setTyped} {...DAYS} />
      {isTaken && <Note wrong>{t('offsets.duplicate')}</Note>}
    </Dialog>
  );
}
