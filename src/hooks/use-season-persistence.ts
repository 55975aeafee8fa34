/** Only a browser reloads the app. */
export function useSeasonPersistence(): void {}
