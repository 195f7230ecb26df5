import { secureStorage } from '../../src/services/native/secureStorage';
import { phone } from './fakes/phone';

test('a value is kept, replaced and removed without a biometric prompt', async () => {
  expect(await secureStorage.get('tokens')).toBeNull();
  await secureStorage.set('tokens', 'first');
  await secureStorage.set('tokens', 'second');
  expect(await secureStorage.get('tokens')).toBe('second');

  await secureStorage.remove('tokens');
  await secureStorage.remove('tokens');
  expect(await secureStorage.get('tokens')).toBeNull();
});

test.each(['E_INTEGRITY_VIOLATION', 'E_KEY_INVALIDATED'])(
  'an item lost for good (%s) reads as absent',
  async errorCode => {
    await secureStorage.set('tokens', 'from the old phone');
    phone.keychain.items.get('tokens')!.errorCode = errorCode;
    expect(await secureStorage.get('tokens')).toBeNull();
  },
);

test('a passing failure is not mistaken for being signed out', async () => {
  await secureStorage.set('tokens', 'still good');
  phone.keychain.items.get('tokens')!.errorCode = 'E_UNKNOWN';
  await expect(secureStorage.get('tokens')).rejects.toThrow('cannot be read');
});
