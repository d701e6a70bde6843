import type { SessionGrant } from '@waterops/domain';
import type { AuthApi } from '../api/auth';
import { ApiFailure, failureKind } from '../api/failure';
import type { Vault } from '../device/types';
import type { Ending } from './sessionSlice';

type Tokens = Pick<SessionGrant, 'accessToken' | 'refreshToken' | 'mapToken'>;

interface SignIn {
  userId: string;
  tokens: Tokens;
}

interface Secret {
  signIn: SignIn | null;
  /** Refresh tokens of sign-ins that ended here, of which the server has yet to hear. */
  abandoned: string[];
}

interface Listeners {
  onRenewed(mapToken: string): void;
  onRefused(ending: Ending): void;
  onVaultFault(error: unknown): void;
}

function tokensOf({ accessToken, refreshToken, mapToken }: Tokens): Tokens {
  return { accessToken, refreshToken, mapToken };
}

/** The tokens, which are kept in the keystore and never in the database. */
export class Credentials {
  private secret: Secret = { signIn: null, abandoned: [] };
  private readonly renewals = new Map<SignIn, Promise<void>>();
  private logInsUnderWay = 0;

  constructor(
    private readonly vault: Vault,
    private readonly auth: AuthApi,
    private readonly listeners: Listeners,
  ) {}

  get tokens(): Tokens | undefined {
    return this.secret.signIn?.tokens;
  }

  /** None while someone is signing in, whose tokens may replace them at any moment. */
  settledTokensOf(userId: string): Tokens | undefined {
    return this.logInsUnderWay === 0 && this.secret.signIn?.userId === userId
      ? this.tokens
      : undefined;
  }

  /** Takes up the stored sign-in if it is this user's. Any other is left over from a crash or an uninstall. */
  async restore(userId: string | undefined): Promise<void> {
    try {
      const stored = await this.vault.read();
      this.secret = stored ? JSON.parse(stored) : this.secret;
    } catch (error) {
      this.listeners.onVaultFault(error);
    }
    if (this.secret.signIn?.userId !== userId) {
      await this.abandon();
    }
  }

  async logIn(email: string, password: string): Promise<SessionGrant> {
    this.logInsUnderWay += 1;
    const grant = await this.auth.login(email, password).finally(() => {
      this.logInsUnderWay -= 1;
    });
    this.setAside();
    this.secret.signIn = { userId: grant.user.id, tokens: tokensOf(grant) };
    await this.save();
    return grant;
  }

  async abandon(): Promise<void> {
    if (this.secret.signIn) {
      this.setAside();
      await this.save();
    }
  }

  async revokeAbandoned(): Promise<void> {
    for (const token of this.secret.abandoned) {
      await this.auth.logout(token);
      this.secret.abandoned = this.secret.abandoned.filter(t => t !== token);
      await this.save();
    }
  }

  /** Makes a call as whoever is signed in now, even if someone else is by the time it is repeated. */
  async authorise<Result>(
    request: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const signIn = this.requireSignIn();
    const { accessToken } = signIn.tokens;
    try {
      return await request(accessToken).catch(async error => {
        if (failureKind(error) !== 'unauthorised') {
          throw error;
        }
        if (signIn.tokens.accessToken === accessToken) {
          // Whatever stops the refresh, this call's own fault was its token.
          await this.renew(signIn).catch(() => Promise.reject(error));
        }
        return request(signIn.tokens.accessToken);
      });
    } catch (error) {
      if (failureKind(error) === 'not_activated') {
        this.refuse(signIn, 'deactivated');
      }
      throw error;
    }
  }

  /** For a call whose 401 is about something other than its token. */
  async freshAccessToken(): Promise<string> {
    const signIn = this.requireSignIn();
    await this.renew(signIn);
    return signIn.tokens.accessToken;
  }

  /** Callers that overlap share one refresh. */
  async renew(signIn = this.requireSignIn()): Promise<void> {
    const renewal =
      this.renewals.get(signIn) ??
      this.refresh(signIn).finally(() => this.renewals.delete(signIn));
    this.renewals.set(signIn, renewal);
    return renewal;
  }

  private async refresh(signIn: SignIn): Promise<void> {
    try {
      signIn.tokens = tokensOf(
        await this.auth.refresh(signIn.tokens.refreshToken),
      );
    } catch (error) {
      const kind = failureKind(error);
      if (kind === 'unauthorised' || kind === 'not_activated') {
        this.refuse(
          signIn,
          kind === 'unauthorised' ? 'refused' : 'deactivated',
        );
      }
      throw error;
    }
    if (signIn === this.secret.signIn) {
      this.listeners.onRenewed(signIn.tokens.mapToken);
      await this.save();
    }
  }

  private requireSignIn(): SignIn {
    if (!this.secret.signIn) {
      throw new ApiFailure('unauthorised');
    }
    return this.secret.signIn;
  }

  private refuse(signIn: SignIn, ending: Ending): void {
    if (signIn === this.secret.signIn) {
      this.listeners.onRefused(ending);
    }
  }

  private setAside(): void {
    const { signIn, abandoned } = this.secret;
    this.secret = {
      signIn: null,
      abandoned: signIn
        ? [...abandoned, signIn.tokens.refreshToken]
        : abandoned,
    };
  }

  /** A keystore that fails costs a sign-in at the next start, not this shift's work. */
  private save(): Promise<void> {
    const { signIn, abandoned } = this.secret;
    const saved =
      signIn || abandoned.length > 0
        ? this.vault.write(JSON.stringify(this.secret))
        : this.vault.clear();
    return saved.catch(this.listeners.onVaultFault);
  }
}
