/** Only a browser has a page title. */
export function usePageTitle(_title: string): void {}
