import { asyncNoop, noop } from 'es-toolkit';

import type { ScaleServices } from './scale-services';

/** The desktop site shows and edits records, and has no scale or GPS. */
export function createScaleServices(): ScaleServices {
  return {
    scaleLink: {
      getStatus: async () => 'unsupported',
      requestPermission: asyncNoop,
      onStatusChange: () => noop,
      scan: () => noop,
      connect: () => noop,
    },
    location: {
      getPermission: async () => 'denied',
      requestPermission: async () => 'denied',
      isEnabled: async () => false,
      getPosition: async () => null,
    },
    backgroundExecution: {
      isRequiredForBluetooth: false,
      start: asyncNoop,
      stop: asyncNoop,
      onTick: () => noop,
      isAppInForeground: () => true,
      onForegroundChange: () => noop,
    },
    systemSettings: { openPage: asyncNoop },
  };
}
