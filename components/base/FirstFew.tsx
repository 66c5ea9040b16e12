import { type ReactNode, useState } from 'react';
import { useWording } from '../../context/wording';
import { Link } from './Link';

const MORE = 30;

interface Props<Entry> {
  of: readonly Entry[];
  count?: number;
  children: (entry: Entry, index: number) => ReactNode;
}

/** The start of a list that may be long, with a link to more of it. */
export function FirstFew<Entry>({ of: entries, count = 6, children: render }: Props<Entry>) {
  const { t } = useWording();
  const [shown, setShown] = useState(count);
  return (
    <>
      {entries.slice(0, shown).map(render)}
      {entries.length > shown && <Link label={t('common.showMore')} onPress={() => setShown(shown + MORE)} />}
    </>
  );
}
