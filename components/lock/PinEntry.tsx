import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useAdapters } from '../../context/adapters';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { usePinWait } from '../../hooks/usePinWait';
import { useTask } from '../../hooks/useTask';
import { PIN_LENGTH } from '../../rules/lockout';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Text } from '../base/Text';
import { WarningRow } from '../base/WarningRow';
import { Padlock } from '../drawings/Padlock';
import { Keypad } from './Keypad';

const LONGEST_WAIT_IN_SECONDS = 120;

interface Props {
  prompt: string;
  /** Resolves to what was wrong with the PIN, if anything. */
  onSubmit: (pin: string) => Promise<string | undefined>;
}

export function PinEntry({ prompt, onSubmit }: Props) {
  const { t } = useWording();
  const { action } = usePalette();
  const { system } = useAdapters();
  const { busy, run } = useTask();
  const wait = usePinWait();
  const [digits, setDigits] = useState('');
  const [mistake, setMistake] = useState<string>();

  async function submit() {
    const found = await onSubmit(digits).finally(() => setDigits(''));
    setMistake(found);
    if (found) system.haptic('error');
  }

  return (
    <View style={[layout.centre, layout.stack, styles.entry]}>
      {wait > 0 ? (
        <View style={styles.wait}>
          <WarningRow
            glyph="hourglass-top"
            text={
              wait > LONGEST_WAIT_IN_SECONDS
                ? t('pin.waitMinutes', { minutes: Math.ceil(wait / 60) })
                : t('pin.waitSeconds', { seconds: wait })
            }
          />
        </View>
      ) : (
        <View style={[layout.centre, layout.stack, styles.head]}>
          <Padlock width={96} />
          <Text role="heading" variant="section" centred>
            {prompt}
          </Text>
          <View
            accessible
            role="img"
            aria-label={t('pin.entered', { count: digits.length })}
            style={layout.roomyRow}
          >
            {Array.from({ length: Math.max(PIN_LENGTH.min, digits.length) }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  { borderColor: action },
                  index < digits.length && { backgroundColor: action },
                ]}
              />
            ))}
          </View>
          <Note centred wrong={Boolean(mistake) && digits === ''}>
            {(digits === '' && mistake) || t('pin.length', PIN_LENGTH)}
          </Note>
        </View>
      )}
      <Keypad
        digits={digits}
        disabled={wait > 0}
        onChange={(edit) => !busy && setDigits(edit)}
        onConfirm={() => run(submit)}
      />
    </View>
  );
}

// One height for the prompt and the countdown, so that the keys stay where they are.
const HEAD_HEIGHT = 176;

const styles = StyleSheet.create({
  entry: { flexGrow: 1, paddingTop: space.s },
  head: { minHeight: HEAD_HEIGHT, alignSelf: 'stretch' },
  wait: { minHeight: HEAD_HEIGHT, alignSelf: 'stretch', justifyContent: 'center' },
  dot: { width: 16, height: 16, borderRadius: radius.full, borderWidth: 2 },
});
