import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('opens the database in which installed apps keep their outbox', () => {
  createStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('watchpost');
});
