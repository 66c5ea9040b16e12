import { useMemo, useState } from 'react';
import { Button } from '../components/base/Button';
import { Chip } from '../components/base/Chip';
import { Labelled } from '../components/base/Labelled';
import { Note } from '../components/base/Note';
import { Page } from '../components/base/Page';
import { Panel } from '../components/base/Panel';
import { Point } from '../components/base/Point';
import { StackScreen } from '../components/base/StackScreen';
import { ImportPreview } from '../components/files/ImportPreview';
import { RefusedFile } from '../components/files/RefusedFile';
import { useServices } from '../context/services';
import { useWording } from '../context/wording';
import { useTask } from '../hooks/useTask';
import type { Column } from '../rules/csv/columns';
import { dateOrderOf } from '../rules/csv/dateOrder';
import { planImport } from '../rules/csv/planImport';
import { cellIn, type Sheet, unusedHeadings } from '../rules/csv/sheet';
import { MAX_CSV_MB } from '../services/exchange';
import { goHome, type ScreenProps } from './routes';

function ImportForm({ sheet, onImported }: { sheet: Sheet & { name: string }; onImported: () => void }) {
  const { t } = useWording();
  const { store, items } = useServices();
  const { busy, run } = useTask();
  // As it was when the file was picked, so that the preview does not change under the user's finger.
  const [household] = useState(store.household.get);
  const [column] = useState(() => dateOrderOf(sheet));
  const [order, setOrder] = useState(column.order);
  const plan = useMemo(
    () => planImport(sheet, order, household.items, household.settings),
    [sheet, order, household],
  );
  const [isImported, setImported] = useState(false);
  const count = plan.toAdd.length;
  const headingOf = (name: Column) => cellIn(sheet.headings, sheet, name).trim();
  const unused = unusedHeadings(sheet);

  async function confirm() {
    await items.add(plan.toAdd);
    setImported(true);
    onImported();
  }

  return (
    <StackScreen
      title={t('import.title')}
      footer={
        <Button
          label={count > 0 ? t('import.confirm', { count }) : t('import.nothing')}
          disabled={count === 0 || isImported}
          busy={busy}
          onPress={() => run(confirm)}
        />
      }
    >
      <Page>
        <Panel>
          <Point
            glyph="table-chart"
            label={sheet.name}
            detail={t('import.columns', { title: headingOf('title'), date: headingOf('dueDate') })}
          />
          {unused.length > 0 && <Note>{t('import.unused', { names: unused.join(', ') })}</Note>}
          {column.hasNumericDates && (
            <Labelled choices label={t('import.order')}>
              {(['dayFirst', 'monthFirst'] as const).map((option) => (
                <Chip
                  key={option}
                  label={t(`import.${option}`)}
                  chosen={option === order}
                  onPress={() => setOrder(option)}
                />
              ))}
            </Labelled>
          )}
          {column.isMixed && <Note wrong>{t('import.mixed')}</Note>}
        </Panel>
        <ImportPreview {...plan} />
      </Page>
    </StackScreen>
  );
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>) {
  const { t } = useWording();
  const { exchange } = useServices();
  const sheet = route.params.picked;
  if (!('refusal' in sheet)) return <ImportForm sheet={sheet} onImported={() => goHome(navigation)} />;
  return (
    <RefusedFile
      screenTitle={t('import.title')}
      title={t('import.refused')}
      reason={t(`import.refusal.${sheet.refusal}`, { max: MAX_CSV_MB, row: sheet.row })}
      pick={exchange.pickSheet}
      onPicked={(picked) => navigation.setParams({ picked })}
    />
  );
}
