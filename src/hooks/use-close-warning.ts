/** Only a browser can ask before it closes the app. */
export function useCloseWarning(_reason: 'unsavedForm' | 'unsentEdits', _isActive: boolean): void {}
