/** A real OpenID Connect provider that signs in any email address. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import Provider from 'oidc-provider';

import { renderLoginPage } from './renderLoginPage.ts';

const LIFETIME_S = 3600;

const { values } = parseArgs({
  options: {
    port: { type: 'string' },
    'redirect-uri': { multiple: true, type: 'string' },
  },
});

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const provider = new Provider(`http://localhost:${values.port}`, {
  claims: { email: ['email', 'email_verified'], profile: ['name'] },
  clients: [
    {
      client_id: 'watchpost',
      client_secret: 'development-client-secret',
      redirect_uris: values['redirect-uri'],
    },
  ],
  conformIdTokenClaims: false,
  cookies: { keys: [randomUUID()] },
  features: { devInteractions: { enabled: false } },
  findAccount: (_context, email) => ({
    accountId: email,
    claims: () => ({ email, email_verified: true, sub: email }),
  }),
  jwks: {
    keys: [{ ...privateKey.export({ format: 'jwk' }), kid: randomUUID() }],
  },
  ttl: {
    AccessToken: LIFETIME_S,
    Grant: LIFETIME_S,
    IdToken: LIFETIME_S,
    Interaction: LIFETIME_S,
    Session: LIFETIME_S,
  },
});

provider.use(async (context, next) => {
  if (!context.path.startsWith('/interaction/')) {
    return next();
  }
  if (context.method === 'GET') {
    context.body = renderLoginPage();
    return;
  }
  const { params } = await provider.interactionDetails(
    context.req,
    context.res,
  );
  const accountId =
    new URLSearchParams(await text(context.req)).get('email') ?? '';
  const grant = new provider.Grant({ accountId, clientId: 'watchpost' });
  grant.addOIDCScope(String(params.scope));
  context.status = 303;
  context.redirect(
    await provider.interactionResult(context.req, context.res, {
      consent: { grantId: await grant.save() },
      login: { accountId },
    }),
  );
});

provider.listen(Number(values.port), '127.0.0.1');
