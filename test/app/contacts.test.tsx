import { screen } from '@testing-library/react-native';

import { createContact } from '../factories/contacts';
import { mountApp, pressControl, renderApp } from '../support/renderApp';

const CONTACTS = [
  createContact(),
  createContact({ number: '767', scope: 'state', state: 'lagos' }),
  createContact({ number: '0803 555 0100', scope: 'state', state: 'Abia' }),
];

async function openContacts(contacts = CONTACTS) {
  const app = await renderApp({ records: { contacts }, role: 'staff' });
  await app.navigate('Contacts');
  return app;
}

test("the picker starts at the current site's state, in any letter case", async () => {
  await openContacts();

  expect(screen.getByText('767')).toBeOnTheScreen();
  expect(screen.queryByText('0803 555 0100')).not.toBeOnTheScreen();
});

test("another state's number is dialled as stored", async () => {
  const { device } = await openContacts();
  await pressControl(/^State/);
  await pressControl('Abia', 'radio');

  await pressControl(/^Call 0803/);

  expect(device.links.dialledNumbers).toEqual(['0803 555 0100']);
});

test('a device without a dialler shows the number', async () => {
  const { device } = await openContacts();
  device.links.canDial = false;

  await pressControl(/^Call 112/);

  expect(screen.getByRole('heading', { name: '112' })).toBeOnTheScreen();
});

test('a state without contacts refers to the national numbers', async () => {
  await openContacts([createContact()]);

  expect(screen.getByText('No numbers for Lagos')).toBeOnTheScreen();
});

test('an organisation without contacts shows the empty state', async () => {
  await openContacts([]);

  expect(screen.getByText('No emergency numbers yet')).toBeOnTheScreen();
});

test('an admin without contacts can add one from the empty state', async () => {
  const app = await renderApp({ records: { contacts: [] }, role: 'admin' });
  await app.navigate('Contacts');

  await pressControl('Add contact');

  expect(screen.getByText('New contact')).toBeOnTheScreen();
});

test('contacts that were never opened are readable after an offline restart', async () => {
  const phone = await renderApp({ records: { contacts: CONTACTS } });
  await phone.setOffline(true);
  screen.unmount();
  const app = await mountApp(await phone.restart());

  await app.navigate('Contacts');

  expect(screen.getByText('767')).toBeOnTheScreen();
});
