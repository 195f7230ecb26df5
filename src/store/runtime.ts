import { asCache } from '../services/asCache';
import type { DeviceServices } from '../services/deviceServices';
import { openShelf } from '../services/shelf';
import { createPreferences, type Preferences } from './preferences';
import { createPresence, type Presence } from './presence';
import { createSession, type Session } from './session';

/** The app without its screens. */
export interface Runtime {
  services: DeviceServices;
  preferences: Preferences;
  presence: Presence;
  session: Session;
  stop(): Promise<void>;
}

export async function launchRuntime(
  services: DeviceServices,
): Promise<Runtime> {
  const preferences = createPreferences(
    asCache(openShelf(services.openStorage('device'), services.clock)),
  );
  const presence = createPresence(services);
  const session = createSession(services, presence, preferences);
  await preferences.load();
  await session.restore();
  const stopWatching = presence.watch();
  return {
    services,
    preferences,
    presence,
    session,
    async stop() {
      stopWatching();
      await session.store.getState().account?.close();
    },
  };
}
