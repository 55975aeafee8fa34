import { clamp } from 'es-toolkit';
import { Line, Polygon, Svg } from 'react-native-svg';

import { useTheme } from '@/context/theme-context';

const [LEFT, CENTER, RIGHT] = [2, 50, 98];
const [PEAK, EAVE, FLOOR] = [2, 36, 132];
const OUTLINE_POINTS = `${LEFT},${FLOOR} ${LEFT},${EAVE} ${CENTER},${PEAK} ${RIGHT},${EAVE} ${RIGHT},${FLOOR}`;
const RING_POSITIONS = [EAVE, 60, 84, 108];
const MAX_HEAP_OFFSET = 6;

/** Decorative: a bin filled to fraction, which reaches the eave at 1. */
export function BinGauge({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  const depth = clamp(fraction, 0, 1) * (FLOOR - EAVE);
  const heapOffset = Math.min(depth, MAX_HEAP_OFFSET);
  const wallY = FLOOR - depth + heapOffset;
  const heapY = FLOOR - depth - heapOffset;

  return (
    <Svg width={100} height={134} aria-hidden>
      <Polygon points={OUTLINE_POINTS} fill={colors.surfaceMuted} />
      <Polygon
        points={`${LEFT},${FLOOR} ${LEFT},${wallY} ${CENTER},${heapY} ${RIGHT},${wallY} ${RIGHT},${FLOOR}`}
        fill={colors.grain}
      />
      {RING_POSITIONS.map((y) => (
        <Line key={y} x1={LEFT} x2={RIGHT} y1={y} y2={y} stroke={colors.foreground} strokeOpacity={0.18} />
      ))}
      <Polygon
        points={OUTLINE_POINTS}
        fill="none"
        stroke={colors.foregroundMuted}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
