import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useWindowDimensions } from 'react-native';
import { Root } from '../app/Root';
import { useSignal } from '../hooks/useSignal';
import { PhonePanel } from './panel/PhonePanel';
import './preview.css';
import { adapters } from './standIns/adapters';
import { isOpenElsewhere } from './standIns/database';
import { followTextSize } from './standIns/textSize';

const DESKTOP_WIDTH = 800;

function Preview() {
  const isDesktop = useWindowDimensions().width >= DESKTOP_WIDTH;
  const isWaiting = useSignal(isOpenElsewhere);
  return (
    <div className={isDesktop ? 'preview desktop' : 'preview'}>
      <main className="phone">
        {isWaiting && (
          <p className="notice">The preview is open in another tab. Close that one to carry on here.</p>
        )}
        <Root adapters={adapters} />
      </main>
      {isDesktop && !isWaiting && <PhonePanel />}
    </div>
  );
}

followTextSize();
registerRootComponent(Preview);
