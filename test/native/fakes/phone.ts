import { databases } from './databases';
import { dateDialog } from './dateDialog';
import { disk } from './disk';
import { downloads } from './downloads';
import { keychain } from './keychain';
import { network } from './network';

const parts = { databases, dateDialog, disk, downloads, keychain, network };
const settings: { API_URL?: string } = {};

/** What lies beneath the native modules. */
export const phone = {
  ...parts,
  settings,
  reset() {
    settings.API_URL = 'https://corsia.test';
    Object.values(parts).forEach(part => part.reset());
  },
};

phone.reset();
