import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares the file without treating a dismissal as a failure', async () => {
  await sharing.shareFile({
    mimeType: 'application/pdf',
    title: 'QR codes',
    uri: 'file:///cache/Codes.pdf',
  });

  expect(Share.open).toHaveBeenCalledWith({
    failOnCancel: false,
    title: 'QR codes',
    type: 'application/pdf',
    url: 'file:///cache/Codes.pdf',
  });
});
