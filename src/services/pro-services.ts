export type ProServices = object;

export function createProServices(): ProServices {
  return {};
}
