import { useWindowDimensions } from 'react-native';

import { layout } from '@/constants/theme';

/** True on a phone in landscape, where bars are compact and the keyboard covers half of the screen. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < layout.shortBreakpoint && width >= layout.minLandscapeWidth;
}
