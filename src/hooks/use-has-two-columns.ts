import { useIsShort } from './use-is-short';
import { useIsWide } from './use-is-wide';

/** Also true on a phone in landscape, where one column would show a single card at a time. */
export function useHasTwoColumns(): boolean {
  const isWide = useIsWide();
  const isShort = useIsShort();
  return isWide || isShort;
}
