// First, so that Fast Refresh is set up before React loads.
import 'expo';
import { portableServices } from '../../src/services/portableServices';
import { MemoryBackend } from '../../test/memoryApi';
import { openSampleAccounts } from '../samples/accounts';
import { launch } from './launch';
import { CONTENT_PATH, MAIL_PATH } from './memoryPaths';
import { createMovableClock } from './movableClock';

const SCOPE = 'memory:';
const SNAPSHOT_KEY = `${SCOPE}backend`;

async function launchInMemory(): Promise<void> {
  const clock = createMovableClock();
  const snapshot = localStorage.getItem(SNAPSHOT_KEY);
  let isSeeded = snapshot !== null;

  const backend: MemoryBackend = new MemoryBackend({
    clock,
    snapshot,
    content: await (await fetch(CONTENT_PATH)).json(),
    onChange() {
      if (isSeeded) localStorage.setItem(SNAPSHOT_KEY, backend.snapshot());
    },
    onMail(mail) {
      if (isSeeded) navigator.sendBeacon(MAIL_PATH, JSON.stringify(mail));
    },
  });

  if (!isSeeded) {
    await openSampleAccounts(backend.connect, async (email, api) => {
      backend.enrol(email);
      await api.confirmEmail(backend.lastCode(email));
    });
    isSeeded = true;
  }
  portableServices.watchNetwork(connected => {
    backend.network.offline = !connected;
  });
  await launch(backend.connect, clock, SCOPE);
}

void launchInMemory();
