import Config from 'react-native-config';

import { createBuildConfig } from './config';

jest.mock('react-native-config', () => ({}));

test('removes the trailing slash from API_URL', () => {
  Config.API_URL = 'https://watchpost.example/';

  expect(createBuildConfig().apiUrl).toBe('https://watchpost.example');
});

test.each([undefined, '', 'watchpost.example', 'https://'])(
  'rejects API_URL %p',
  (apiUrl) => {
    Config.API_URL = apiUrl;

    expect(createBuildConfig).toThrow(
      'API_URL must be an http or https origin',
    );
  },
);
