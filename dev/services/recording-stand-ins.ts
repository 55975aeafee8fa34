export function createRecordingStandIns() {
  return {};
}
