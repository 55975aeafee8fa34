import { createStore } from 'zustand/vanilla';

import type { GoogleSignIn } from '@/services/google-sign-in';

import { createStandInIdToken } from '../test-logins';

/** Null cancels the sign-in. */
type LoginCallback = (email: string | null) => void;

export class FakeGoogleSignIn implements GoogleSignIn {
  /** chooseLogin is set while a sign-in waits for the user's choice. */
  readonly prompt = createStore<{ chooseLogin: LoginCallback | null }>(() => ({ chooseLogin: null }));
  /** When set, this login is chosen without a prompt. */
  presetEmail: string | null = null;
  /** When set, the next launch is the return from a sign-in by redirect. */
  launchEmail: string | null = null;

  async requestIdToken(): Promise<string | null> {
    const email =
      this.presetEmail ??
      (await new Promise<string | null>((resolve) => this.prompt.setState({ chooseLogin: resolve })));
    this.prompt.setState({ chooseLogin: null });
    return email && createStandInIdToken(email);
  }

  async takeLaunchIdToken(): Promise<string | null> {
    const email = this.launchEmail;
    this.launchEmail = null;
    return email && createStandInIdToken(email);
  }
}
