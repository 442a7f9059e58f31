import * as Keychain from 'react-native-keychain';

import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
}));

const library = jest.mocked(Keychain);
const storedItem = {
  service: 'app.watchpost.session',
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

test('stores an item so that it is readable while the phone is locked', async () => {
  library.setGenericPassword.mockResolvedValue(storedItem);

  await keychain.setItem('session', 'token');

  expect(library.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    accessible: 'afterFirstUnlock',
    service: 'app.watchpost.session',
    storage: 'noAuth',
  });
});

test('rejects when the item was not written', async () => {
  library.setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setItem('session', 'token')).rejects.toThrow(
    "key 'session'",
  );
});

test('reads a stored item', async () => {
  library.getGenericPassword.mockImplementation(
    async (options) =>
      options?.service === storedItem.service && {
        ...storedItem,
        password: 'token',
        username: 'session',
      },
  );

  await expect(keychain.getItem('session')).resolves.toBe('token');
});

test('reads a missing item as null', async () => {
  library.getGenericPassword.mockResolvedValue(false);

  await expect(keychain.getItem('session')).resolves.toBeNull();
});

test('removes only the named item', async () => {
  await keychain.removeItem('session');

  expect(library.resetGenericPassword).toHaveBeenCalledWith({
    service: 'app.watchpost.session',
  });
});

test('omits the items of libraries from the keys', async () => {
  library.getAllGenericPasswordServices.mockResolvedValue([
    'app.watchpost.session',
    'com.example.sdk',
  ]);

  await expect(keychain.getAllKeys()).resolves.toEqual(['session']);
});
