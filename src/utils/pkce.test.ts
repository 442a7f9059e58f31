import { createCodeVerifier, hashText } from './pkce';

test('hashText matches the example of RFC 7636', () => {
  expect(hashText('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

test('a verifier has 43 URL-safe characters', () => {
  expect(createCodeVerifier()).toMatch(/^[\w-]{43}$/);
});

test('each verifier is new', () => {
  expect(createCodeVerifier()).not.toBe(createCodeVerifier());
});
