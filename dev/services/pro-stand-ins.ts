export function createProStandIns() {
  return {};
}
