import { useState } from 'react';
import { useAttempt } from '../../context/attempt';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import type { Item } from '../../rules/item';
import { Button } from '../base/Button';
import { Dialog } from '../base/Dialog';

export function DeleteButton({ item }: { item: Item }) {
  const { t } = useWording();
  const { items } = useServices();
  const attempt = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const remove = () => {
    setAsking(false);
    void attempt(() => items.remove(item.id));
  };
  return (
    <>
      <Button small kind="danger" glyph="delete" label={t('common.delete')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('detail.deleteTitle')}
          text={t('detail.deleteText', { title: item.title })}
          confirm={{ kind: 'danger', label: t('common.delete'), onPress: remove }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
