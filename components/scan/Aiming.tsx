import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '../../constants/theme';
import { useAdapters } from '../../context/adapters';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import type { Shutter } from '../../services/scan/camera';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { layout } from '../base/layout';
import { Note } from '../base/Note';
import { Touchable } from '../base/Touchable';
import { Working } from '../base/Working';

interface Props {
  isReading: boolean;
  onShoot: (shutter: Shutter) => void;
  onFailure: (error: unknown) => void;
}

export function Aiming({ isReading, onShoot, onFailure }: Props) {
  const { t } = useWording();
  const { Viewfinder } = useAdapters();
  const { action, sky, gold, onGold } = usePalette();
  const [torch, setTorch] = useState(false);
  const [shutter, setShutter] = useState<Shutter>();
  return (
    <>
      <View style={[layout.fill, layout.centre, styles.view, { backgroundColor: onGold }]}>
        <Viewfinder torch={torch} onReady={setShutter} onFailure={onFailure} />
        <View style={[styles.frame, { borderColor: gold }]} />
      </View>
      <View style={styles.status}>
        {isReading ? <Working label={t('scan.reading')} /> : <Note centred>{t('scan.aim')}</Note>}
      </View>
      <View style={[layout.centre, styles.controls]}>
        <IconButton
          filled
          glyph={torch ? 'flashlight-off' : 'flashlight-on'}
          label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setTorch(!torch)}
        />
        <Touchable
          aria-label={t('scan.shutter')}
          disabled={!shutter || isReading}
          onPress={() => shutter && onShoot(shutter)}
          style={[layout.centre, styles.shutter, { backgroundColor: action, borderColor: sky }]}
        >
          <Icon glyph="photo-camera" ink="onAction" size={30} />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  view: { minHeight: 220, borderRadius: radius.hero, overflow: 'hidden' },
  frame: { width: '86%', height: '56%', borderWidth: 3, borderRadius: radius.card, pointerEvents: 'none' },
  status: { minHeight: 42, justifyContent: 'center' },
  // Room on the right to match the torch, which keeps the shutter in the middle.
  controls: { flexDirection: 'row', gap: space.xl, paddingRight: TOUCH_SIZE + space.xl },
  shutter: { width: 76, height: 76, borderRadius: radius.full, borderWidth: 5 },
});
