import { isPasswordValid } from './passwordPolicy';

test.each([
  ['twelve chars', 'abcdefghijk1', true],
  ['a non-Latin letter', 'ж12345678901', true],
  ['eleven chars', 'abcdefghij1', false],
  ['no digit', 'abcdefghijkl', false],
  ['no letter', '123456789012', false],
  ['twelve UTF-16 units in seven code points', 'a1😀😀😀😀😀', false],
])('a password with %s (%s) has validity %s', (_, password, expected) => {
  expect(isPasswordValid(password)).toBe(expected);
});
