import { useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../../context/wording';
import type { Day } from '../../rules/day';
import { Chip } from '../base/Chip';
import { layout } from '../base/layout';
import { BoughtOnDialog } from './BoughtOnDialog';

/** The ways to a date other than typing or picking it. */
export function DateShortcuts({
  onScan,
  onChange,
}: {
  onScan: () => void;
  onChange: (text: string) => void;
}) {
  const { t, format } = useWording();
  const [isCounting, setCounting] = useState(false);
  const fill = (day: Day) => {
    onChange(format.day(day));
    setCounting(false);
  };
  return (
    <View style={layout.wrap}>
      <Chip glyph="document-scanner" label={t('scan.title')} onPress={onScan} />
      <Chip glyph="shopping-bag" label={t('dates.fromPurchase')} onPress={() => setCounting(true)} />
      {isCounting && <BoughtOnDialog onUse={fill} onClose={() => setCounting(false)} />}
    </View>
  );
}
