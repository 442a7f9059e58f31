import { Linking } from 'react-native';

import { links } from './links';

const linking = jest.mocked(Linking);

beforeEach(() => {
  linking.canOpenURL.mockResolvedValue(true);
  linking.openURL.mockResolvedValue(undefined);
});

test('dials only the digits and plus sign of a number', async () => {
  await links.dialNumber('+234 (803) 555-0100');

  expect(linking.openURL).toHaveBeenCalledWith('tel:+2348035550100');
});

test('drops a bracketed zero after a country code', async () => {
  await links.dialNumber('+44 (0)20 7946 0000');

  expect(linking.openURL).toHaveBeenLastCalledWith('tel:+442079460000');
});

test('reports a device that cannot place calls', async () => {
  linking.canOpenURL.mockResolvedValue(false);

  await expect(links.dialNumber('112')).resolves.toBe(false);
});

test('does not report a cancelled call as a device that cannot dial', async () => {
  linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(links.dialNumber('112')).resolves.toBe(true);
});
