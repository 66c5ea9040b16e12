import { format } from 'date-fns/format';
import { useSignal } from '../../hooks/useSignal';
import { scheduler } from '../standIns/time';

export function PendingList() {
  const { pending } = useSignal(scheduler.centre);
  return (
    <section>
      <h2 id="pending">Pending reminders</h2>
      <p className="quiet">{pending.length} held by the phone</p>
      <ul aria-labelledby="pending" className="pending" tabIndex={0}>
        {pending.map(({ id, fireAt, title, body }) => (
          <li key={id} title={body}>
            <time>{format(fireAt, 'yyyy-MM-dd HH:mm')}</time> {title}
          </li>
        ))}
      </ul>
    </section>
  );
}
