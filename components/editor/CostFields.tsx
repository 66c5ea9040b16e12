import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useWording } from '../../context/wording';
import type { DraftForm } from '../../hooks/useDraft';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { AmountField } from '../money/AmountField';
import { CurrencyDialog } from '../money/CurrencyDialog';

export function CostFields({ form: { draft, change, isWrong } }: { form: DraftForm }) {
  const { t } = useWording();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <AmountField
        label={t('editor.cost')}
        hint={t('editor.costHint')}
        value={draft.cost}
        currency={draft.currency}
        onChangeText={(cost) => change({ cost })}
        wrong={isWrong('cost')}
        end={
          <Touchable
            aria-label={`${t('currency.label')}: ${draft.currency}`}
            onPress={() => setChoosing(true)}
            style={styles.currency}
          >
            <Text variant="label" ink="action">
              {draft.currency}
            </Text>
            <Icon glyph="arrow-drop-down" ink="action" />
          </Touchable>
        }
      />
      {isChoosing && (
        <CurrencyDialog
          currency={draft.currency}
          onChoose={(currency) => change({ currency })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  currency: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZE, paddingHorizontal: space.s },
});
