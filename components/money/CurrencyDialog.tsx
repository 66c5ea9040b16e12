import { useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../../context/wording';
import { COMMON_CURRENCIES, CURRENCIES, CURRENCY_SYMBOLS } from '../../rules/currency';
import { Chip } from '../base/Chip';
import { Dialog } from '../base/Dialog';
import { Field } from '../base/Field';
import { layout } from '../base/layout';

interface Props {
  currency: string;
  onChoose: (currency: string) => void;
  onClose: () => void;
}

export function CurrencyDialog({ currency, onChoose, onClose }: Props) {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const start = query.trim().toUpperCase();
  const codes = start
    ? CURRENCIES.filter((code) => code.startsWith(start))
    : [...new Set([...COMMON_CURRENCIES, currency])];
  const choose = (code: string) => {
    onChoose(code);
    onClose();
  };
  return (
    <Dialog title={t('currency.label')} onClose={onClose}>
      <Field
        label={t('currency.search')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="characters"
        autoCorrect={false}
        error={codes.length === 0 && t('currency.noMatch')}
      />
      <View style={layout.wrap}>
        {codes.map((code) => (
          <Chip
            key={code}
            label={`${CURRENCY_SYMBOLS[code] ?? ''} ${code}`.trim()}
            spokenAs={code}
            chosen={code === currency}
            onPress={() => choose(code)}
          />
        ))}
      </View>
    </Dialog>
  );
}
