import { useSignal } from '../../hooks/useSignal';
import type { PermissionStatus } from '../../services/reminders/scheduler';
import { isCameraAllowed } from '../standIns/camera';
import { hasFingerprint } from '../standIns/security';
import { actsAsAndroid, presence, requestedPage } from '../standIns/system';
import { hasLargeText } from '../standIns/textSize';
import { scheduler } from '../standIns/time';

function Switch({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}) {
  const change = (checked: boolean) => {
    onChange(checked);
    // On a phone these are changed in its settings, from which the user comes back to the app.
    presence.emit('active');
  };
  return (
    <label className="switch">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={({ target }) => change(target.checked)} />
    </label>
  );
}

function leaveAndReturn() {
  presence.emit('background');
  presence.emit('active');
}

export function Switches() {
  const { permission } = useSignal(scheduler.centre);
  const page = useSignal(requestedPage);
  const allowElse = (refusal: PermissionStatus) => (isOn: boolean) =>
    scheduler.set({ permission: isOn ? 'granted' : refusal });
  return (
    <section>
      <h2>The phone’s switches</h2>
      <Switch label="Notifications allowed" isOn={permission !== 'denied'} onChange={allowElse('denied')} />
      <Switch
        label="Reminders channel on"
        isOn={permission === 'granted'}
        onChange={allowElse('channelOff')}
      />
      <Switch label="Camera allowed" isOn={useSignal(isCameraAllowed)} onChange={isCameraAllowed.set} />
      <Switch label="Fingerprint enrolled" isOn={useSignal(hasFingerprint)} onChange={hasFingerprint.set} />
      <Switch label="Act as Android 14" isOn={useSignal(actsAsAndroid)} onChange={actsAsAndroid.set} />
      <Switch label="Text at 200%" isOn={useSignal(hasLargeText)} onChange={hasLargeText.set} />
      <div className="buttons">
        <button onClick={leaveAndReturn}>Leave the app and return</button>
      </div>
      {page && <p className="quiet">A phone would have opened its “{page}” page.</p>}
    </section>
  );
}
