import { useWording } from '../../context/wording';
import { WarningRow } from '../base/WarningRow';

/** Stands in for whatever needed the renewal history, when that could not be read. */
export function HistoryWarning({ onRetry }: { onRetry: () => void }) {
  const { t } = useWording();
  return (
    <WarningRow
      glyph="history"
      text={t('detail.historyFailed')}
      fix={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
