import { OLDEST_TIMESTAMP } from './entities/common';
import type { Crop } from './entities/lists';

const CROP_STANDARDS = [
  { id: 'crop-corn', name: 'Corn', testWeightLbPerBu: 56, standardMoisturePct: 15 },
  { id: 'crop-soybeans', name: 'Soybeans', testWeightLbPerBu: 60, standardMoisturePct: 13 },
  { id: 'crop-wheat', name: 'Wheat', testWeightLbPerBu: 60, standardMoisturePct: 13.5 },
  { id: 'crop-barley', name: 'Barley', testWeightLbPerBu: 48, standardMoisturePct: 14.5 },
  { id: 'crop-oats', name: 'Oats', testWeightLbPerBu: 32, standardMoisturePct: 14 },
  { id: 'crop-canola', name: 'Canola', testWeightLbPerBu: 50, standardMoisturePct: 8.5 },
  { id: 'crop-sorghum', name: 'Sorghum', testWeightLbPerBu: 56, standardMoisturePct: 13 },
  { id: 'crop-rye', name: 'Rye', testWeightLbPerBu: 56, standardMoisturePct: 14 },
];

/** With fixed ids and OLDEST_TIMESTAMP, a second device neither duplicates these crops nor overwrites an edit. */
export function createDefaultCrops(farmId: string): Crop[] {
  return CROP_STANDARDS.map((crop) => ({
    ...crop,
    farmId,
    updatedAt: OLDEST_TIMESTAMP,
    deleted: false,
    archived: false,
  }));
}
