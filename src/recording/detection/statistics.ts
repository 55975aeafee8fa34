import { meanBy, medianBy, minBy } from 'es-toolkit';

export interface WeightPoint {
  /** Time on the sample clock. */
  elapsedMs: number;
  weightLb: number;
}

export function calculateMeanLb(points: WeightPoint[]): number {
  return meanBy(points, ({ weightLb }) => weightLb);
}

export function calculateMedianLb(points: WeightPoint[]): number {
  return medianBy(points, ({ weightLb }) => weightLb);
}

export function calculateRangeLb(points: WeightPoint[]): number {
  const weightsLb = points.map(({ weightLb }) => weightLb);
  return Math.max(...weightsLb) - Math.min(...weightsLb);
}

/** Counts the points that exceed their predecessor by more than minRiseLb. */
export function countRises(points: WeightPoint[], minRiseLb: number): number {
  return points.filter((point, index) => index > 0 && point.weightLb - points[index - 1]!.weightLb > minRiseLb).length;
}

/** The least-squares line. flowLbPerSecond is positive for a falling weight; residualLb is the RMS residual. */
export function fitLine(points: WeightPoint[]): { flowLbPerSecond: number; residualLb: number } {
  const meanMs = meanBy(points, ({ elapsedMs }) => elapsedMs);
  const meanLb = calculateMeanLb(points);
  let timeSquareSum = 0;
  let weightSquareSum = 0;
  let productSum = 0;
  for (const { elapsedMs, weightLb } of points) {
    const offsetSeconds = (elapsedMs - meanMs) / 1000;
    const dropLb = meanLb - weightLb;
    timeSquareSum += offsetSeconds * offsetSeconds;
    weightSquareSum += dropLb * dropLb;
    productSum += offsetSeconds * dropLb;
  }
  const flowLbPerSecond = timeSquareSum > 0 ? productSum / timeSquareSum : 0;
  const residualSquareSum = Math.max(0, weightSquareSum - flowLbPerSecond * productSum);
  return { flowLbPerSecond, residualLb: Math.sqrt(residualSquareSum / points.length) };
}

/** Returns the last point of the level in the least-squares fit of a level followed by a ramp. */
export function fitRampStart(points: WeightPoint[]): WeightPoint {
  return minBy(points, (corner) => {
    // Moving the earlier points to the corner's time turns the level and the ramp into one line.
    const collapsedPoints = points.map(({ elapsedMs, weightLb }) => ({
      elapsedMs: Math.max(elapsedMs, corner.elapsedMs),
      weightLb,
    }));
    const { flowLbPerSecond, residualLb } = fitLine(collapsedPoints);
    return flowLbPerSecond >= 0 ? residualLb : Infinity;
  })!;
}
