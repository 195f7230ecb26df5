import { createRoot } from 'react-dom/client';
import App from '../../App';
import type { ConnectApi } from '../../src/services/api/Api';
import type { DeviceServices } from '../../src/services/deviceServices';
import { portableServices } from '../../src/services/portableServices';
import { ClockControl } from './ClockControl';
import { DayPicker } from './DayPicker';
import { openFileFolder } from './fileFolder';
import type { MovableClock } from './movableClock';
import { pressAsFingerLifts } from './phoneTaps';
import { openSecureStorage } from './secureStorage';

/** react-native-web takes the window's size from the visual viewport, and the phone's window is the body. */
function fitViewportToPhone(): void {
  Object.defineProperties(window.visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
    scale: { value: 1 },
  });
}

/** A phone has its fonts from the start, so text is never measured without them. */
async function loadFonts(): Promise<void> {
  await Promise.all([...document.fonts].map(font => font.load()));
}

/** Shows the app. All that it stores goes under `scope`, apart from what another `Api` left. */
export async function launch(
  connectApi: ConnectApi,
  clock: MovableClock,
  scope: string = '',
): Promise<void> {
  const services: DeviceServices = {
    ...portableServices,
    clock,
    connectApi,
    secureStorage: openSecureStorage(scope),
    openStorage: name => portableServices.openStorage(scope + name),
    openFolder: name => openFileFolder(scope + name),
    DayPicker,
  };
  fitViewportToPhone();
  pressAsFingerLifts();
  await loadFonts();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <>
      <App services={services} />
      <ClockControl clock={clock} />
    </>,
  );
}
