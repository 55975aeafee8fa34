export type RecordingServices = object;

export function createRecordingServices(): RecordingServices {
  return {};
}
