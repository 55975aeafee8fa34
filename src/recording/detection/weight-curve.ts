import { RECORDED_CURVE_POINT_COUNT, type WeightCurve } from '@cartload/domain/entities/transaction';

import type { WeightPoint } from './statistics';

export function createWeightCurve(start: WeightPoint, end: WeightPoint, averages: WeightPoint[]): WeightCurve {
  const flowPoints = averages.filter(({ elapsedMs }) => elapsedMs > start.elapsedMs && elapsedMs < end.elapsedMs);
  const points = [start, ...flowPoints, end];
  const pointCount = Math.min(points.length, RECORDED_CURVE_POINT_COUNT);
  const stride = (points.length - 1) / (pointCount - 1);
  return {
    durationMs: end.elapsedMs - start.elapsedMs,
    weightsLb: Array.from({ length: pointCount }, (_, index) =>
      Math.round(points[Math.round(index * stride)]!.weightLb),
    ),
  };
}
