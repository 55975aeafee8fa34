/** The app was built without an EXPO_PUBLIC_ variable that the operation needs. */
export class MissingSettingError extends Error {
  constructor(variableName: string) {
    super(`${variableName} was not set at build time`);
    this.name = 'MissingSettingError';
  }
}
