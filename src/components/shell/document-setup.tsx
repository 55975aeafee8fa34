/** Only a browser has a document. */
export function DocumentSetup() {
  return null;
}
