import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { betterAuth } from 'better-auth/minimal';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { badIdToken, type IdProvider } from './id-tokens';
import { accounts, identities, signInCodes, signIns } from './tables';
import { TOKEN_LIFE_MS } from './tokens';

export const CODE_LIFE_MIN = 10;
const CODE_ATTEMPTS = 5;

export interface SignedIn {
  token: string;
  user: { id: string; email: string; name: string };
}

export interface Authenticator {
  issueCode(email: string): Promise<string>;
  redeemCode(email: string, code: string): Promise<SignedIn>;
  /** The token must have been verified. */
  admitIdToken(provider: IdProvider, idToken: string): Promise<SignedIn>;
}

interface Claims {
  sub: string;
  email?: string;
  email_verified?: boolean | string;
}

function providerOptions(db: Db, provider: IdProvider) {
  return {
    clientId: provider,
    clientSecret: 'unused',
    // Verified beforehand, where the cause of a refusal can be told to the user.
    verifyIdToken: async () => true,
    async mapProfileToUser(claims: Claims) {
      if (claims.email && String(claims.email_verified) === 'true') return {};
      // A returning user's token may carry no address.
      const [known] = await db
        .select({ email: accounts.email })
        .from(identities)
        .innerJoin(accounts, eq(accounts.id, identities.userId))
        .where(and(eq(identities.providerId, provider), eq(identities.accountId, claims.sub)));
      if (!known) throw badIdToken('the account has no verified email address');
      return { email: known.email, emailVerified: true };
    },
  };
}

/** better-auth keeps accounts, codes and sign-ins. Its own HTTP routes are not mounted. */
export function createAuthenticator(db: Db, secret: string): Authenticator {
  const { api } = betterAuth({
    secret,
    baseURL: 'http://localhost',
    telemetry: { enabled: false },
    logger: { disabled: true },
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user: accounts, session: signIns, account: identities, verification: signInCodes },
    }),
    advanced: { database: { generateId: () => crypto.randomUUID() } },
    session: { expiresIn: TOKEN_LIFE_MS / 1000 },
    socialProviders: { apple: providerOptions(db, 'apple'), google: providerOptions(db, 'google') },
    plugins: [
      emailOTP({
        expiresIn: CODE_LIFE_MIN * 60,
        allowedAttempts: CODE_ATTEMPTS,
        storeOTP: 'encrypted',
        // The caller of `issueCode` mails it, since a failure here would be swallowed.
        sendVerificationOTP: async () => undefined,
      }),
    ],
  });
  return {
    issueCode: (email) => api.createVerificationOTP({ body: { email, type: 'sign-in' } }),
    redeemCode: (email, otp) => api.signInEmailOTP({ body: { email, otp } }),
    admitIdToken: async (provider, token) =>
      (await api.signInSocial({ body: { provider, idToken: { token } } })) as SignedIn,
  };
}
