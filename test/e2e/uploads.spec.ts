import { randomBytes } from 'node:crypto';

import type { Schemas } from '@/data/types';

import {
  createSampleMedia,
  decodeDataUri,
  encodeDataUri,
} from '../../dev/device/sampleMedia';
import { expect, test, type SignedInPhone } from './support/fixtures';
import { openIncidentList, postIncident } from './support/incidentActions';

const UPLOAD_URL = /\/media\/.+\/upload$/;

/** A decoder ignores the bytes after a JPEG's end. These make three chunks. */
const PHOTO = Buffer.concat([
  decodeDataUri(createSampleMedia('photo').uri),
  randomBytes(600_000),
]);

async function openIncident(phone: SignedInPhone): Promise<void> {
  await openIncidentList(phone);
  await phone.getButton(/^Theft/).click();
}

async function addPhoto(phone: SignedInPhone): Promise<void> {
  await phone.evaluateDevice(
    ({ mediaPicker }, uri) => {
      mediaPicker.nextItems = [{ kind: 'photo', uri }];
    },
    encodeDataUri(PHOTO, 'image/jpeg'),
  );
  await phone.getButton('Choose from library').click();
}

test('an upload that is cut by a killed app and server finishes byte-identical', async ({
  openPhone,
  organisation,
  stack,
}) => {
  const phone = await openPhone('staff');
  const id = await postIncident(phone);
  const offsets: string[] = [];
  await phone.page.route(UPLOAD_URL, async (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (offset !== undefined && offsets.length === 1) {
      // The server stores the second chunk, and the phone never learns of it.
      await route.fetch();
      offsets.push(offset);
      return;
    }
    offsets.push(...(offset === undefined ? [] : [offset]));
    await route.continue();
  });
  await openIncident(phone);
  await addPhoto(phone);
  await expect.poll(() => offsets).toHaveLength(2);

  await phone.killApp();
  await stack.web.restart();
  await phone.startApp();

  await openIncident(phone);
  await expect(phone.getButton('Photo 1, Uploaded')).toBeVisible();
  expect(offsets).toEqual(['0', '262144', '524288']);
  const { media } = await phone.api.get<Schemas['IncidentDetail']>(
    `/incidents/${id}`,
  );
  const { accessToken } = await organisation.issueTokens(phone.user);
  const response = await fetch(stack.apiUrl + media[0]?.url, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  expect(PHOTO.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('a photo opens and zooms with an expired token, beside the SOS button', async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone('staff');
  await postIncident(phone);
  await openIncident(phone);
  await addPhoto(phone);
  await phone.getButton('Photo 1, Uploaded').waitFor();
  let currentHeader: string | undefined;
  await phone.page.route(/\/media\/[^/]+$/, async (route) => {
    const headers = route.request().headers();
    currentHeader ??= headers.authorization;
    if (headers.authorization === currentHeader) {
      const token = await stack.arrange('alerts.expire_access_token', {
        access_token: currentHeader?.replace('Bearer ', ''),
      });
      headers.authorization = `Bearer ${token}`;
    }
    await route.continue({ headers });
  });

  await phone.getButton('Photo 1, Uploaded').click();

  const photo = phone.page.getByRole('img', { name: 'Full-size photo' });
  await expect(photo).toHaveJSProperty('naturalWidth', 480);
  const getWidth = async () => (await photo.boundingBox())?.width ?? 0;
  const initialWidth = await getWidth();
  await photo.dblclick();
  await expect.poll(getWidth).toBeGreaterThan(2 * initialWidth);
  await phone.getButton('SOS').click({ trial: true });
});
