import type { IndicatorFault, ScaleProblem } from '@/scale/scale-events';

export const SCALE_PROBLEM_MESSAGES: Record<ScaleProblem, { title: string; message: string }> = {
  unreachable: {
    title: 'Can’t reach the scale',
    message: 'Check that it has power and is close by. Many adapters accept only one phone or tablet at a time.',
  },
  unsupportedDevice: {
    title: 'Cartload can’t read this device',
    message: 'It is not a Bluetooth serial adapter of the Nordic UART, HM-10 or Microchip type.',
  },
  noData: {
    title: 'Connected, but no weight is coming in',
    message: 'Turn the indicator on, check its cable, and set it to send continuously (Digi-Star: scoreboard mode 11).',
  },
  unreadableData: {
    title: 'Connected, but the weight is unreadable',
    message: 'Set the adapter to the indicator’s baud rate, usually 9600, and check the indicator’s output format.',
  },
  takenOver: {
    title: 'This device no longer records',
    message: 'Another device took over the cart. To record here again, choose Change setup.',
  },
};

export const INDICATOR_FAULT_LABELS: Record<IndicatorFault, string> = {
  overload: 'Overload',
  notZeroed: 'Not zeroed',
  menuOpen: 'Menu open',
  calibrating: 'Calibrating',
  displayHeld: 'Display held',
  invalid: 'Indicator error',
};
