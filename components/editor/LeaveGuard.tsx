import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useWording } from '../../context/wording';
import { Dialog } from '../base/Dialog';

/** Asks before the screen is left, by any route, while it holds unsaved changes. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setHeldBack(data.action));

  if (!heldBack) return null;
  return (
    <Dialog
      title={t('editor.discardTitle')}
      text={t('editor.discardText')}
      closeLabel={t('editor.keepEditing')}
      onClose={() => setHeldBack(null)}
      confirm={{ kind: 'danger', label: t('editor.discard'), onPress: () => navigation.dispatch(heldBack) }}
    />
  );
}
