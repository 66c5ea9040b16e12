import { useWording } from '../../context/wording';
import type { ImportPlan } from '../../rules/csv/planImport';
import { FirstFew } from '../base/FirstFew';
import { layout } from '../base/layout';
import { Panel } from '../base/Panel';
import { Text } from '../base/Text';
import { ItemLine } from '../items/ItemLine';

const LONGEST_QUOTE = 40;
const quoted = (value: string) =>
  value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value;

export function ImportPreview({ toAdd, skipped }: ImportPlan) {
  const { t, format } = useWording();
  return (
    <>
      {skipped.length > 0 && (
        <Panel title={t('import.skipped', { count: skipped.length })} style={layout.stack}>
          <FirstFew of={skipped}>
            {({ row, reason, value }) => (
              <Text key={row} variant="caption" ink={reason === 'present' ? 'quiet' : 'red'}>
                {t('import.row', { row, reason: t(`import.reason.${reason}`, { value: quoted(value) }) })}
              </Text>
            )}
          </FirstFew>
        </Panel>
      )}
      {toAdd.length > 0 && (
        <Panel title={t('import.added', { count: toAdd.length })} style={layout.stack}>
          <FirstFew of={toAdd}>
            {(item, index) => (
              <ItemLine
                key={index}
                item={item}
                remark={item.recurrence === 'none' ? undefined : format.period(item)}
              />
            )}
          </FirstFew>
        </Panel>
      )}
    </>
  );
}
