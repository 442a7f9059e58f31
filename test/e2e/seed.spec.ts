import { expect, test } from './support/fixtures';

test('the development seed loads, and a second run adds nothing', async ({
  stack,
}) => {
  await stack.arrange('database.delete_all_rows');

  await stack.arrange('database.seed_if_empty');
  await stack.arrange('database.seed_if_empty');

  expect(
    await stack.runQuery(
      'SELECT name FROM accounts_organisation ORDER BY name',
    ),
  ).toEqual([
    { name: 'Meridian Logistics' },
    { name: 'Palmgrove Estates' },
    { name: 'Savanna Energy' },
  ]);
});
