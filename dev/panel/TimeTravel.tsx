import { useSignal } from '../../hooks/useSignal';
import { clock, minute, scheduler, travelBy, travelledMs } from '../standIns/time';

const DAY_MS = 24 * 3_600_000;

export function TimeTravel() {
  const [next] = useSignal(scheduler.centre).pending;
  const travelled = useSignal(travelledMs);
  return (
    <section>
      <h2>Clock</h2>
      <p className="clock">
        {new Date(useSignal(minute)).toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short' })}
      </p>
      <div className="buttons">
        <button disabled={!next} onClick={() => next && travelBy(next.fireAt - clock.now())}>
          Next reminder
        </button>
        <button onClick={() => travelBy(DAY_MS)}>A day later</button>
        <button disabled={travelled === 0} onClick={() => travelBy(-travelled)}>
          Back to now
        </button>
      </div>
    </section>
  );
}
