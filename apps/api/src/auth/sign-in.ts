import { LIMITS, type SignInOptions, type SignInReply, type User } from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import { isAPIError } from 'better-auth/api';
import { Clock } from '../core/clock';
import { logFault } from '../core/log-fault';
import { Mailer } from '../core/mailer';
import { SECRET } from '../core/secret';
import { SETTINGS, type Settings } from '../core/settings';
import { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { RecordStore } from '../sync/record-store';
import { type Authenticator, CODE_LIFE_MIN, createAuthenticator, type SignedIn } from './better-auth';
import { badIdToken, createVerifiers, type IdProvider } from './id-tokens';
import { RateLimiter } from './rate-limiter';

const CODE_REFUSALS: Record<string, [code: string, message: string]> = {
  INVALID_OTP: ['wrong_code', 'That code is not right. Check the newest mail, or ask for a new code.'],
  OTP_EXPIRED: ['code_expired', 'That code has expired. Ask for a new one.'],
  TOO_MANY_ATTEMPTS: ['too_many_attempts', 'That code was tried too often. Ask for a new one.'],
};

@Injectable()
export class SignIn {
  private readonly authenticator: Authenticator;
  private readonly verifiers;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(Clock) private readonly clock: Clock,
    @Inject(Mailer) private readonly mailer: Mailer,
    @Inject(RateLimiter) private readonly limiter: RateLimiter,
    @Inject(RecordStore) private readonly records: RecordStore,
    @Inject(Database) database: Database,
    @Inject(SECRET) secret: string,
  ) {
    this.authenticator = createAuthenticator(database.db, secret);
    this.verifiers = createVerifiers(settings);
  }

  options(): SignInOptions {
    const { settings, verifiers } = this;
    return {
      mail: settings.SMTP_URL ? 'smtp' : 'console',
      apple: verifiers.apple && { webClientId: settings.APPLE_WEB_CLIENT_ID },
      google: verifiers.google && {
        webClientId: settings.GOOGLE_WEB_CLIENT_ID,
        iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
        androidClientId: settings.GOOGLE_ANDROID_CLIENT_ID,
      },
    };
  }

  async mailCode(email: string): Promise<void> {
    await this.limiter.spend(`code:${email}`, { max: this.settings.SIGNIN_CODES_PER_ADDRESS, windowMin: 60 });
    const code = await this.authenticator.issueCode(email);
    const mail = {
      to: email,
      subject: `${code} is your Multisport sign-in code`,
      text: `Enter ${code} to sign in to Multisport. The code works once, for ${CODE_LIFE_MIN} minutes.\n\nIf you did not ask for it, you can ignore this mail.`,
    };
    await this.mailer.send(mail).catch((error: unknown) => {
      logFault('Mail', error);
      throw new ApiError(
        502,
        'mail_failed',
        'The code could not be mailed. Check the address and try again.',
      );
    });
  }

  async withCode(email: string, code: string): Promise<SignInReply> {
    const signedIn = await this.authenticator.redeemCode(email, code).catch((error: unknown) => {
      const refusal = isAPIError(error) && CODE_REFUSALS[error.body?.code ?? ''];
      throw refusal ? new ApiError(401, ...refusal) : error;
    });
    return this.welcome(signedIn);
  }

  async withIdToken(provider: IdProvider, idToken: string, nonce: string): Promise<SignInReply> {
    const verify = this.verifiers[provider];
    if (!verify) throw new ApiError(400, 'provider_not_set_up', `This server has no ${provider} sign-in.`);
    await verify(idToken, nonce);
    const signedIn = await this.authenticator.admitIdToken(provider, idToken).catch((error: unknown) => {
      throw isAPIError(error) && error.statusCode < 500 ? badIdToken(error.message) : error;
    });
    return this.welcome(signedIn);
  }

  /** Creates the User on the first sign-in. With no sports, it tells the app to onboard. */
  private welcome({ token, user: { id, email, name } }: SignedIn): Promise<SignInReply> {
    return this.records.transact(id, async (tx) => {
      const known = await this.records.get(id, 'user', id, tx);
      if (known) return { token, user: known };
      const user: User = {
        id,
        email,
        displayName: [...(name || email.replace(/@.*/, ''))].slice(0, LIMITS.nameChars / 2).join(''),
        role: 'athlete',
        sports: [],
        experience: 'beginner',
        units: 'metric',
        tier: 'free',
        createdAt: new Date(this.clock.nowMs()).toISOString(),
      };
      const author = { kind: 'derived', by: 'sign-in' } as const;
      await this.records.save(id, [{ collection: 'user', data: user }], { author, tx });
      return { token, user };
    });
  }
}
