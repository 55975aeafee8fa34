/** The Cartload mark, a grain cart with a heap of grain, as SVG path data in a 100 × 100 view box. */
export const LOGO_PATHS = {
  heap: 'M29 38C37 35 43 22 54 22S71 35 79 38Z',
  hopper: 'M24 42H84Q87 42 86.5 45L85 53L73.5 68.5A17.5 17.5 0 0 0 39 66L37 68L23 53L21.5 45Q21 42 24 42Z',
  auger: 'M21 37.5L14.5 25.5L9 28L6.5 22.5L17 17.5Q18.5 17 19.3 18.5L27 33.5Z',
  wheel: 'M56 58.5A13 13 0 1 0 56 84.5A13 13 0 1 0 56 58.5ZM56 67A4.5 4.5 0 1 1 56 76A4.5 4.5 0 1 1 56 67Z',
};
