import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useAdapters } from '../../context/adapters';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useHousehold } from '../../hooks/useHousehold';
import { isBackupDue } from '../../rules/backupNudge';
import { IconButton } from '../base/IconButton';
import { layout } from '../base/layout';
import { Panel } from '../base/Panel';
import { Point } from '../base/Point';
import { Touchable } from '../base/Touchable';

export function BackupNudge() {
  const { t } = useWording();
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { store } = useServices();
  const attempt = useAttempt();
  if (!useHousehold(({ items, settings }) => isBackupDue(items.length, settings, clock.now()))) return null;
  return (
    <Panel style={[layout.row, styles.nudge]}>
      <Touchable onPress={() => navigation.navigate('Backup')} style={layout.fill}>
        <Point glyph="save" label={t('backup.nudge')} detail={t('backup.nudgeWhy')} />
      </Touchable>
      <IconButton
        glyph="close"
        label={t('common.notNow')}
        onPress={() => attempt(() => store.changeSettings({ backupNudgeDismissedAt: clock.now() }))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  nudge: { paddingVertical: space.s, paddingRight: 0 },
});
