import { useState } from 'react';
import { differences, type Draft, type DraftField, readDraft } from '../rules/draft';

export type DraftForm = ReturnType<typeof useDraft>;

export function useDraft(start: () => Draft) {
  const [initial] = useState(start);
  const [draft, setDraft] = useState(initial);
  const [showsErrors, setShowsErrors] = useState(false);
  const { fields, invalid } = readDraft(draft);

  return {
    initial,
    draft,
    /** Null while any field is invalid. */
    fields,
    invalid,
    isChanged: Object.keys(differences(initial, draft)).length > 0,
    change: (changes: Partial<Draft>) => setDraft((current) => ({ ...current, ...changes })),
    /** Errors stay hidden until the first Save, so that nobody is told off for a half-typed date. */
    revealErrors: () => setShowsErrors(true),
    isWrong: (field: DraftField) => showsErrors && invalid.includes(field),
  };
}
