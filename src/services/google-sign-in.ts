import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import { MissingSettingError } from './missing-setting-error';

export interface GoogleSignIn {
  /** Asks the user for a Google account. Resolves to its ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
  /** For a sign-in by full-page redirect: the ID token that the app was launched with, or null. Called once. */
  takeLaunchIdToken(): Promise<string | null>;
}

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** The authorization code flow with PKCE. clientId is the OAuth client of the current platform. */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  return {
    async requestIdToken() {
      if (!clientId) throw new MissingSettingError(`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`);
      const redirectUri = `${applicationId}:/oauthredirect`;
      const scopes = ['openid', 'profile', 'email'];
      const request = new AuthRequest({ clientId, redirectUri, scopes, prompt: Prompt.SelectAccount });

      const result = await request.promptAsync(DISCOVERY);
      if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        DISCOVERY,
      );
      if (!idToken) throw new Error('The Google token response has no id_token');
      return idToken;
    },

    takeLaunchIdToken: async () => null,
  };
}
