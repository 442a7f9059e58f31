import { parsePosition, splitPosition } from './position';

test.each([
  '-33.8568, 151.2153',
  '-33.8568,151.2153',
  '-33.8568 151.2153',
  '(-33.8568000, 151.2153000)',
  '−33.8568, 151.2153',
  '-33,8568, 151,2153',
  '-33,8568; 151,2153',
  '33.85680° S, 151.21530° E',
  '33.8568 s 151.2153 e',
  `33°51'24.48"S 151°12'55.08"E`,
  `33° 51′ 24.48″ S, 151° 12′ 55.08″ E`,
])('splits %s', (text) => {
  expect(splitPosition(text)).toEqual({ lat: '-33.8568', lng: '151.2153' });
});

test.each([
  ['one coordinate with a decimal comma', '6,44'],
  ['an ambiguous pair', '6,44,3'],
  ['a pair in the wrong order', '3.3745 E, 6.4433 N'],
  ['a latitude above 90', '151.2153, -33.8568'],
])('does not split %s', (_, text) => {
  expect(splitPosition(text)).toBeNull();
});

test.each(['', '-6.4 S', '6.4 W', `6°61'`, '6.4.4', '91'])(
  'refuses the latitude %j',
  (lat) => {
    expect(parsePosition({ lat, lng: '3' })).toBeNull();
  },
);
