/** Android also delivers Google's sign-in redirect as a link. Returning null keeps the router on the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(':/oauthredirect') ? null : path;
}
