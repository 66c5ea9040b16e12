import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { type ScrollView, type TextInput, View } from 'react-native';
import { useWording } from '../../context/wording';
import type { DraftForm } from '../../hooks/useDraft';
import { categoryOf, type DraftField } from '../../rules/draft';
import { LIMITS } from '../../rules/item';
import { Field } from '../base/Field';
import { layout } from '../base/layout';
import { Page } from '../base/Page';
import { Panel } from '../base/Panel';
import { DateField } from '../dates/DateField';
import { DateShortcuts } from '../dates/DateShortcuts';
import { ReminderChoices } from '../reminders/ReminderChoices';
import { CategoryTiles } from './CategoryTiles';
import { CostFields } from './CostFields';
import { ReminderOutlook } from './ReminderOutlook';
import { RepeatFields } from './RepeatFields';
import { TemplateStrip } from './TemplateStrip';

export interface ItemFormHandle {
  scrollTo: (field: DraftField) => void;
}

interface Props {
  form: DraftForm;
  ref: Ref<ItemFormHandle>;
  onScan: () => void;
  /** Shown after the last field. */
  children: ReactNode;
}

export function ItemForm({ form, ref, onScan, children }: Props) {
  const { t } = useWording();
  const { draft, change, isWrong } = form;
  const page = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const dates = useRef<View>(null);
  const cost = useRef<View>(null);
  const notes = useRef<View>(null);
  const dueDateInput = useRef<TextInput>(null);
  const isBlank = form.initial.title === '';
  const setDueDate = (dueDate: string) => change({ dueDate });
  const setOffsets = (offsets: number[]) => change({ offsets });

  useImperativeHandle(ref, () => ({
    scrollTo(field) {
      const panels: Partial<Record<DraftField, typeof top>> = { title: top, cost, notes };
      if (top.current)
        (panels[field] ?? dates).current?.measureLayout(top.current, (_, y) => page.current?.scrollTo({ y }));
    },
  }));

  return (
    <Page ref={page}>
      <View ref={top} collapsable={false} style={layout.roomy}>
        {isBlank && <TemplateStrip form={form} />}
        <Panel>
          <Field
            label={t('editor.title')}
            placeholder={t('editor.titleExample')}
            value={draft.title}
            onChangeText={(title) => change({ title })}
            autoFocus={isBlank}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => dueDateInput.current?.focus()}
            error={isWrong('title') && t('editor.titleError', { max: LIMITS.title })}
          />
          <CategoryTiles chosen={categoryOf(draft)} onChoose={(category) => change({ category })} />
        </Panel>
        <Panel ref={dates}>
          <DateField
            ref={dueDateInput}
            label={t('editor.dueDate')}
            value={draft.dueDate}
            onChange={setDueDate}
            wrong={isWrong('dueDate')}
          />
          <DateShortcuts onScan={onScan} onChange={setDueDate} />
          <RepeatFields form={form} />
        </Panel>
        <Panel ref={cost}>
          <CostFields form={form} />
        </Panel>
        <Panel>
          <ReminderChoices
            label={t('offsets.label')}
            offsets={draft.offsets}
            time={draft.reminderTime}
            onOffsetsChange={setOffsets}
            onTimeChange={(reminderTime) => change({ reminderTime })}
          />
          <ReminderOutlook draft={draft} onOffsetsChange={setOffsets} />
        </Panel>
        <Panel ref={notes}>
          <Field
            multiline
            label={t('editor.notes')}
            placeholder={t('editor.optional')}
            value={draft.notes}
            onChangeText={(text) => change({ notes: text })}
            error={isWrong('notes') && t('editor.notesError', { max: LIMITS.notes })}
          />
        </Panel>
        {children}
      </View>
    </Page>
  );
}
