import type { Services } from '@/services/services';

const STORAGE_KEY = 'cartload.tokens';

/** The desktop site has no refreshToken, which is an HttpOnly cookie, and no sessionToken until its first refresh. */
export interface Tokens {
  sessionToken?: string;
  refreshToken?: string;
}

export interface TokenStore {
  /** Rejects when secure storage cannot be read. The next call reads it again. */
  getTokens(): Promise<Tokens | null>;
  /** The tokens apply at once, even when storing them fails. */
  setTokens(tokens: Tokens | null): Promise<void>;
}

export function createTokenStore(services: Pick<Services, 'clientType' | 'secureStorage'>): TokenStore {
  const isPersistent = services.clientType === 'phone';
  let cachedTokens: Tokens | null | undefined = isPersistent ? undefined : {};

  return {
    async getTokens() {
      if (cachedTokens !== undefined) return cachedTokens;
      const storedJson = await services.secureStorage.getItem(STORAGE_KEY);
      // setTokens may have run during the read.
      if (cachedTokens === undefined) cachedTokens = JSON.parse(storedJson ?? 'null') as Tokens | null;
      return cachedTokens;
    },

    async setTokens(tokens) {
      cachedTokens = tokens;
      if (!isPersistent) return;
      if (tokens) await services.secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
      else await services.secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
