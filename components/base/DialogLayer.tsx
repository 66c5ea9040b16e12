import { type ReactNode, useCallback, useState } from 'react';
import { useAdapters } from '../../context/adapters';
import { type Attempt, AttemptContext } from '../../context/attempt';
import { useWording } from '../../context/wording';
import { TooManyItemsError } from '../../services/storage/store';
import { Dialog } from './Dialog';
import { OverlayHost } from './OverlayHost';

/** Lets its children open dialogs, and tells the user when something they attempted has failed. */
export function DialogLayer({ children }: { children: ReactNode }) {
  const { t } = useWording();
  const { logError } = useAdapters().system;
  const [failure, setFailure] = useState<'text' | 'tooMany' | null>(null);

  const attempt = useCallback<Attempt>(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        logError(error);
        setFailure(error instanceof TooManyItemsError ? 'tooMany' : 'text');
        return false;
      }
    },
    [logError],
  );

  return (
    <AttemptContext value={attempt}>
      <OverlayHost>
        {children}
        {failure && (
          <Dialog
            title={t('failure.title')}
            text={t(`failure.${failure}`)}
            closeLabel={t('common.close')}
            onClose={() => setFailure(null)}
          />
        )}
      </OverlayHost>
    </AttemptContext>
  );
}
