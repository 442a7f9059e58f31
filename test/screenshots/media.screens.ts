import {
  createSampleMedia,
  decodeDataUri,
  encodeDataUri,
} from '../../dev/device/sampleMedia';
import { selectMenuItem } from '../e2e/support/accountActions';
import { openIncidentList, postIncident } from '../e2e/support/incidentActions';
import type { Phone } from '../e2e/support/Phone';
import { test } from './support/fixtures';

const LARGE_PHOTO_URI = encodeDataUri(
  Buffer.concat([
    decodeDataUri(createSampleMedia('photo').uri),
    Buffer.alloc(600_000),
  ]),
  'image/jpeg',
);

async function addFile(
  phone: Phone,
  item: { kind: 'audio' | 'photo' | 'video'; uri?: string },
): Promise<void> {
  await phone.evaluateDevice(({ mediaPicker }, pickedItem) => {
    mediaPicker.nextItems = [pickedItem];
  }, item);
  await phone.getButton('Choose from library').click();
}

test('uploads and the viewer', async ({ capture, openPhone }) => {
  test.slow();
  const phone = await openPhone('staff');
  await postIncident(phone);
  await openIncidentList(phone);
  await phone.getButton(/^Theft/).click();
  await addFile(phone, { kind: 'photo' });
  await phone.getButton('Photo 1, Uploaded').waitFor();
  await addFile(phone, { kind: 'video' });
  await phone.getButton('Video 1, Uploaded').waitFor();
  await addFile(phone, { kind: 'audio' });
  await phone.getButton('Recording 1, Uploaded').waitFor();
  await addFile(phone, { kind: 'video', uri: createSampleMedia('photo').uri });
  await phone.getButton('Video 2, Failed').waitFor();
  // The second chunk never arrives, which holds the progress still.
  await phone.page.route(/\/upload$/, async (route) => {
    if (!Number(route.request().headers()['upload-offset'])) {
      await route.continue();
    }
  });
  await addFile(phone, { kind: 'photo', uri: LARGE_PHOTO_URI });
  await phone.getButton(/^Photo 2, \d+%/).waitFor();
  await addFile(phone, { kind: 'photo' });
  await phone
    .getButton('Photo 3, Pending')
    .evaluate((tile) => tile.scrollIntoView({ block: 'center' }));
  await capture(phone, '01-gallery');

  await phone.getButton('Photo 1, Uploaded').click();
  await capture(phone, '02-photo');
  for (const name of ['03-video', '04-audio', '05-failed', '06-uploading']) {
    await phone.getButton('Next').click();
    await capture(phone, name);
  }
  await phone.getButton('Close').click();

  const supervisor = await openPhone('supervisor');
  await openIncidentList(supervisor, 'All');
  await supervisor.getButton(/^Theft/).click();
  await supervisor.getButton('Photo 2, Pending').click();
  await capture(supervisor, '07-on-another-phone');
  await supervisor.getButton('Previous').click();
  await capture(supervisor, '08-failed-on-another-phone');
  await supervisor.setAirplaneMode(true);
  await supervisor.getButton('Previous').click();
  await supervisor.getButton('Retry').waitFor();
  await capture(supervisor, '09-offline');

  await phone.getButton('Back').click();
  await phone.page.getByRole('tab', { name: 'Home' }).click();
  await phone
    .getButton(/^Sync status/)
    .first()
    .click();
  await capture(phone, '10-outbox');
  await phone.getButton('Back').click();
  await selectMenuItem(phone, 'Sign out');
  await phone.page.getByRole('alertdialog').waitFor();
  await capture(phone, '11-sign-out');
});
