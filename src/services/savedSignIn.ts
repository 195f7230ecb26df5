import { signInSchema, type SignIn } from '../../core/records/account';
import type { SecureStorage } from './deviceServices';
import { FORMAT_VERSION, parseStored } from './shelf';

export const SIGN_IN_KEY = `corsia.${FORMAT_VERSION}.signIn`;

export async function readSignIn(
  storage: SecureStorage,
): Promise<SignIn | undefined> {
  // A keystore that was reset cannot decrypt its entry: the user signs in again.
  const stored = await storage.get(SIGN_IN_KEY).catch(() => null);
  return parseStored(stored, signInSchema);
}

export function saveSignIn(
  storage: SecureStorage,
  signIn: SignIn,
): Promise<void> {
  return storage.set(SIGN_IN_KEY, JSON.stringify(signIn));
}

export function forgetSignIn(storage: SecureStorage): Promise<void> {
  return storage.remove(SIGN_IN_KEY);
}
