import { getInitials } from './initials';

test.each([
  ['Amaka Obi', 'AO'],
  ['  musa  ibrahim danjuma ', 'MD'],
  ['Ọlá', 'Ọ'],
  ['', ''],
])('getInitials(%j) returns %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
