import { useWording } from '../../context/wording';
import type { DraftForm } from '../../hooks/useDraft';
import { LIMITS, RECURRENCES } from '../../rules/item';
import { Chip } from '../base/Chip';
import { Labelled } from '../base/Labelled';
import { Stepper } from '../base/Stepper';
import { SwitchRow } from '../base/SwitchRow';

export function RepeatFields({ form: { draft, change } }: { form: DraftForm }) {
  const { t } = useWording();
  const { recurrence } = draft;
  const counted = recurrence === 'customDays' ? 'recurrenceDays' : 'interval';
  return (
    <>
      <Labelled choices label={t('editor.repeats')}>
        {RECURRENCES.map((option) => (
          <Chip
            key={option}
            label={t(`recurrence.${option}`)}
            chosen={option === recurrence}
            // Every 6 months must not quietly become every 6 years.
            onPress={() => option !== recurrence && change({ recurrence: option, interval: '1' })}
          />
        ))}
      </Labelled>
      {recurrence !== 'none' && recurrence !== 'quarterly' && (
        <Stepper
          label={t(`editor.every.${recurrence}`)}
          value={draft[counted]}
          onChange={(text) => change({ [counted]: text })}
          min={1}
          max={LIMITS[counted]}
        />
      )}
      {recurrence !== 'none' && (
        <SwitchRow
          label={t('editor.autoRenew')}
          hint={t('editor.autoRenewHint')}
          value={draft.autoRenew}
          onChange={(autoRenew) => change({ autoRenew })}
        />
      )}
    </>
  );
}
