import { openServices } from '../../services/services';
import { loadSampleHousehold } from '../sampleHousehold';
import { adapters } from '../standIns/adapters';
import { PendingList } from './PendingList';
import { Switches } from './Switches';
import { TimeTravel } from './TimeTravel';
import { Tray } from './Tray';
import { WidgetPreview } from './WidgetPreview';

/** Everything that a phone would provide around the app. */
export function PhonePanel() {
  return (
    <aside className="panel">
      <header>
        <div>
          <h1>Dinbaki preview</h1>
          <p className="quiet">The real app, with this panel standing in for the rest of the phone.</p>
        </div>
        <button className="primary" onClick={() => openServices(adapters).then(loadSampleHousehold)}>
          Load a sample household
        </button>
      </header>
      <div className="column">
        <TimeTravel />
        <Tray />
        <PendingList />
      </div>
      <div className="column">
        <WidgetPreview />
        <Switches />
      </div>
    </aside>
  );
}
