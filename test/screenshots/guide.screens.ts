import { test } from './support/fixtures';

test('the practice guide', async ({ capture, openPhone }) => {
  const phone = await openPhone('staff', {
    configureDevice: (device) => {
      device.config.platform = 'ios';
      device.location.permission = 'denied';
    },
    hasSeenGuide: false,
  });
  await capture(phone, '01-tap');
  await phone.getButton('Practice button').click();
  await capture(phone, '02-countdown');
  await phone.getButton('Next').click();
  await phone.getButton('Practice button').click({ delay: 600 });
  await capture(phone, '03-hold');
  await phone.getButton('Next').click();
  await phone.getButton('Practice title').click({ clickCount: 5 });
  await capture(phone, '04-title');
  await phone.getButton('Next').click();
  await capture(phone, '05-phone-setup');
});
