import { useWindowDimensions } from 'react-native';

import { layout } from '@/constants/theme';

/** True where the app shows side navigation. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}
