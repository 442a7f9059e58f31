import { isPortListening } from '../../../dev/stack/ports';
import { defineWeb } from '../../../dev/stack/services';
import { expect, test } from '../alerts/support/fixtures';
import { reopenApp, waitForEmptyOutbox } from '../alerts/support/phoneActions';
import { getDeliveries } from '../alerts/support/serverState';
import { expectSingleAlert, raiseAndCapture } from './support';

test('an alert whose web process dies between commit and publish arrives after a restart', async ({
  openPhone,
  stack,
  startService,
}) => {
  const web = defineWeb(stack.settings, [`--app-dir=${__dirname}`]);
  await stack.web.kill();
  await startService({
    ...web,
    args: web.args.map((argument) =>
      argument.replace('config.asgi', 'crashing_asgi'),
    ),
  });
  const officer = await openPhone('officer', { isOnShift: true });
  const staff = await openPhone('staff');

  const raise = await raiseAndCapture(staff);
  await expect
    .poll(() => isPortListening(stack.settings.ports.api))
    .toBe(false);
  expect(await getDeliveries(stack, raise.id)).toContainEqual({
    isPending: true,
    name: officer.user.name,
    sequence: 1,
  });
  expect(await officer.getNotifications()).toEqual([]);
  await stack.web.start();
  await reopenApp(staff);

  await waitForEmptyOutbox(staff);
  await expectSingleAlert(stack, raise, [officer]);
});
