import type { ReactNode } from 'react';
import { useWording } from '../../context/wording';
import { CURRENCY_SYMBOLS } from '../../rules/currency';
import { Field } from '../base/Field';
import { Text } from '../base/Text';

interface Props {
  label: string;
  value: string;
  currency: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  wrong: boolean;
  hint?: string;
  end?: ReactNode;
}

export function AmountField({ currency, wrong, ...field }: Props) {
  const { t } = useWording();
  return (
    <Field
      inputMode="decimal"
      enterKeyHint="done"
      placeholder={t('editor.optional')}
      start={<Text variant="emphasis">{CURRENCY_SYMBOLS[currency] ?? currency}</Text>}
      error={wrong && t('amount.error')}
      {...field}
    />
  );
}
