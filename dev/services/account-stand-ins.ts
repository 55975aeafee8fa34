export function createAccountStandIns() {
  return {};
}
