export function createScaleStandIns() {
  return {};
}
