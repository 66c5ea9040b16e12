import { useSignal } from '../../hooks/useSignal';
import { scheduler } from '../standIns/time';

export function Tray() {
  const { shown, labels } = useSignal(scheduler.centre);
  return (
    <section>
      <h2 id="tray">Delivered notifications</h2>
      {shown.length === 0 && <p className="quiet">None yet. Travel to the next reminder to see one.</p>}
      <ul aria-labelledby="tray" className="tray">
        {shown.map((notice) => (
          <li key={notice.id}>
            <button className="notification" onClick={() => scheduler.tap(notice)}>
              <strong>{notice.title}</strong> <span>{notice.body}</span>
            </button>
            {notice.subject && labels && (
              <details>
                <summary>Actions</summary>
                <div className="buttons">
                  <button onClick={() => scheduler.tap(notice, 'renew')}>{labels.renew}</button>
                  <button onClick={() => scheduler.tap(notice, 'snooze')}>{labels.snooze}</button>
                </div>
              </details>
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}
