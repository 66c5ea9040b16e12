import { useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../../context/wording';
import { twoDigits } from '../../rules/day';
import type { TimeOfDay } from '../../rules/wallTime';
import { Chip } from '../base/Chip';
import { Dialog } from '../base/Dialog';
import { layout } from '../base/layout';
import { steppedValue, Stepper } from '../base/Stepper';
import { Text } from '../base/Text';

const PRESETS = ['07:00', '09:00', '18:00', '21:00'];
const HOURS = { min: 0, max: 23 };
const MINUTES = { min: 0, max: 59 };

const partsOf = (time: TimeOfDay) => ({ hour: time.slice(0, 2), minute: time.slice(3) });

interface Props {
  time: TimeOfDay;
  onSet: (time: TimeOfDay) => void;
  onClose: () => void;
}

export function TimeDialog({ time, onSet, onClose }: Props) {
  const { t, format } = useWording();
  const [typed, setTyped] = useState(partsOf(time));
  const hour = steppedValue(typed.hour, HOURS);
  const minute = steppedValue(typed.minute, MINUTES);
  const chosen = hour === null || minute === null ? null : `${twoDigits(hour)}:${twoDigits(minute)}`;
  return (
    <Dialog
      title={t('offsets.time')}
      onClose={onClose}
      confirm={{ label: t('dates.setTime'), disabled: !chosen, onPress: () => chosen && onSet(chosen) }}
    >
      <Text variant="title" centred>
        {format.time(chosen ?? time)}
      </Text>
      <View style={[layout.wrap, layout.centre]}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={format.time(preset)}
            chosen={preset === chosen}
            onPress={() => setTyped(partsOf(preset))}
          />
        ))}
      </View>
      <Stepper
        label={t('dates.hour')}
        value={typed.hour}
        onChange={(text) => setTyped({ ...typed, hour: text })}
        {...HOURS}
      />
      <Stepper
        label={t('dates.minute')}
        value={typed.minute}
        onChange={(text) => setTyped({ ...typed, minute: text })}
        step={5}
        {...MINUTES}
      />
    </Dialog>
  );
}
