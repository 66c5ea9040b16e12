import { useState } from 'react';
import { CATEGORY_GLYPHS } from '../../constants/glyphs';
import { useWording } from '../../context/wording';
import type { DraftForm } from '../../hooks/useDraft';
import { type TemplateName, TEMPLATES } from '../../rules/templates';
import { Chip } from '../base/Chip';
import { ChipStrip } from '../base/ChipStrip';

export function TemplateStrip({ form: { draft, change } }: { form: DraftForm }) {
  const { t } = useWording();
  const [chosen, setChosen] = useState<TemplateName>();

  function apply(name: TemplateName) {
    const hasOwnTitle = draft.title.trim() !== '' && !(chosen && draft.title === t(`template.${chosen}`));
    change({ ...TEMPLATES[name], title: hasOwnTitle ? draft.title : t(`template.${name}`) });
    setChosen(name);
  }

  return (
    <ChipStrip>
      {(Object.keys(TEMPLATES) as TemplateName[]).map((name) => (
        <Chip
          key={name}
          glyph={CATEGORY_GLYPHS[TEMPLATES[name].category]}
          label={t(`template.${name}`)}
          chosen={name === chosen}
          onPress={() => apply(name)}
        />
      ))}
    </ChipStrip>
  );
}
