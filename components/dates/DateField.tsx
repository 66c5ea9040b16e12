import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { useWording } from '../../context/wording';
import { useToday } from '../../hooks/useToday';
import { type Day, daysBetween, monthOf } from '../../rules/day';
import { readTypedDate } from '../../rules/scan';
import { Dialog } from '../base/Dialog';
import { Field } from '../base/Field';
import { IconButton } from '../base/IconButton';
import { MonthCalendar } from './MonthCalendar';

interface Props {
  label: string;
  /** The date as typed. */
  value: string;
  onChange: (text: string) => void;
  wrong: boolean;
  /** Why a date that can be read will not do. */
  objection?: string;
  ref?: Ref<TextInput>;
}

export function DateField({ label, value, onChange, wrong, objection, ref }: Props) {
  const { t, format } = useWording();
  const today = useToday();
  const [pickerMonth, setPickerMonth] = useState<number | null>(null);
  const day = readTypedDate(value);

  const echo = (known: Day) => {
    const daysLeft = daysBetween(today, known);
    const span = format.daysLeft(daysLeft);
    return `${format.day(known)} · ${daysLeft > 0 ? t('span.left', { span }) : span}`;
  };
  const pick = (picked: Day) => {
    onChange(format.day(picked));
    setPickerMonth(null);
  };

  return (
    <>
      <Field
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={() => day && onChange(format.day(day))}
        placeholder={t('dates.example')}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        hint={day ? echo(day) : t('dates.hint')}
        error={wrong && (day ? objection : t('dates.error'))}
        end={
          <IconButton
            glyph="calendar-today"
            label={t('dates.pick')}
            onPress={() => setPickerMonth(monthOf(day ?? today))}
          />
        }
      />
      {pickerMonth !== null && (
        <Dialog title={t('dates.pick')} onClose={() => setPickerMonth(null)}>
          <MonthCalendar
            month={pickerMonth}
            onMonthChange={setPickerMonth}
            today={today}
            chosen={day}
            onChoose={pick}
          />
        </Dialog>
      )}
    </>
  );
}
