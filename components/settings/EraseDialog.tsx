import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { useTask } from '../../hooks/useTask';
import { Dialog } from '../base/Dialog';

export function EraseDialog({ onClose }: { onClose: () => void }) {
  const { t } = useWording();
  const { eraser } = useServices();
  const { busy, run } = useTask();
  return (
    <Dialog
      title={t('erase.question')}
      text={t('erase.text')}
      confirm={{
        kind: 'danger',
        label: t('erase.confirm'),
        busy,
        onPress: () => run(eraser.eraseEverything),
      }}
      onClose={onClose}
    />
  );
}
