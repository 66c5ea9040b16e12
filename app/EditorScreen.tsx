import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Button } from '../components/base/Button';
import { StackScreen } from '../components/base/StackScreen';
import { ItemForm, type ItemFormHandle } from '../components/editor/ItemForm';
import { LeaveGuard } from '../components/editor/LeaveGuard';
import { DeleteButton } from '../components/items/DeleteButton';
import { useAdapters } from '../context/adapters';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useDraft } from '../hooks/useDraft';
import { useItem } from '../hooks/useHousehold';
import { useSoleAttempt } from '../hooks/useTask';
import { blankDraft, differences, draftOf, readDraft } from '../rules/draft';
import type { ItemFields } from '../rules/item';
import { openEditors, type ScreenProps } from './routes';
import { useScannedDate } from './useScannedDate';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const { id, copyOf, dueDate } = route.params ?? {};
  const { t, format } = useWording();
  const { system } = useAdapters();
  const { store, items } = useServices();
  const run = useSoleAttempt();
  const formView = useRef<ItemFormHandle>(null);
  const [isSaved, setSaved] = useState(false);
  const source = useItem(id ?? copyOf);
  const edited = id ? source : undefined;

  const form = useDraft(() => {
    const day = edited?.dueDate ?? dueDate;
    const dateText = day ? format.day(day) : '';
    return source ? draftOf(source, dateText) : blankDraft(store.household.get().settings, dateText);
  });

  const scan = useScannedDate((text) => form.change({ dueDate: text }));

  const isFinished = isSaved || (id !== undefined && !edited);
  const shouldLeave = useIsFocused() && isFinished;
  useEffect(() => {
    if (!shouldLeave) return;
    // A notification can have brought the user here over another, half-typed item.
    if (openEditors(navigation) > 1) navigation.goBack();
    else navigation.popToTop();
  }, [shouldLeave, navigation]);

  function write(fields: ItemFields) {
    if (!id) return items.add([fields]);
    // Only what was changed here, since the item may have been renewed while the editor was open.
    const before = readDraft(form.initial).fields;
    return items.edit(id, before ? differences(before, fields) : fields);
  }

  async function save() {
    const { fields, invalid } = form;
    if (!fields) {
      form.revealErrors();
      formView.current?.scrollTo(invalid[0] ?? 'title');
    } else if (!isSaved && (await run(() => write(fields)))) {
      system.haptic('success');
      setSaved(true);
    }
  }

  return (
    <StackScreen
      title={t(id ? 'editor.editTitle' : 'editor.newTitle')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <ItemForm ref={formView} form={form} onScan={scan}>
        {edited && <DeleteButton item={edited} />}
      </ItemForm>
      <LeaveGuard hasChanges={form.isChanged && !isFinished} />
    </StackScreen>
  );
}
