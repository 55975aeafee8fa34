export type ScaleServices = object;

export function createScaleServices(): ScaleServices {
  return {};
}
