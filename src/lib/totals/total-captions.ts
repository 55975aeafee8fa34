import type { Crop } from '@cartload/domain/entities/lists';
import { compact } from 'es-toolkit';

import { findById } from '@/db/repositories/catalog';
import { formatCount, formatMoisture, formatNumber } from '@/lib/format-number';

import { getDryFigures } from './dry-figures';
import type { CropTotal, Total } from './totals';
import { NO_CROP_HINT } from './weight-total';

/** Each caption is null when its figure is unknown. */
interface DryCaptions {
  /** For example "1,480 dry bu". */
  bushels: string | null;
  /** For example "214 dry bu/ac", or "220 wet bu/ac" when no load has a moisture. */
  bushelsPerAcre: string | null;
  /** For example "17.2%". */
  moisture: string | null;
  /** What the dry figures count at wet weight or exclude. Show these wherever a dry figure is shown. */
  notes: string[];
}

export function getCropName(crops: Crop[], cropId: string | null): string {
  return findById(crops, cropId)?.name ?? 'No crop';
}

export function formatDryCaptions(total: Total, crops: Crop[], acres: number | null = null): DryCaptions {
  const { dryBushels, dryBushelsPerAcre, moisturePct } = getDryFigures(total.cropTotals, crops, acres);
  const hasDryFigures = dryBushels !== null && total.noMoistureLoadCount < total.loadCount;
  const basis = hasDryFigures ? 'dry' : 'wet';
  return {
    bushels: hasDryFigures ? `${formatNumber(dryBushels)} dry bu` : null,
    bushelsPerAcre: dryBushelsPerAcre === null ? null : `${formatNumber(dryBushelsPerAcre)} ${basis} bu/ac`,
    moisture: moisturePct === null ? null : formatMoisture(moisturePct),
    notes: hasDryFigures ? listDryNotes(total, crops) : [],
  };
}

function listDryNotes({ noMoistureLoadCount, cropTotals }: Total, crops: Crop[]): string[] {
  const noCropTotal = cropTotals.find(({ cropId }) => findById(crops, cropId) === null);
  return compact([
    noMoistureLoadCount > 0 && `${formatCount(noMoistureLoadCount, 'load')} without moisture counted at wet weight`,
    noCropTotal && `Dry bushels leave out ${formatCount(noCropTotal.loadCount, 'load')} without a crop`,
  ]);
}

/** The lines below the total of one crop. */
export function formatCropCaption(cropTotal: CropTotal, crops: Crop[]): string {
  const loads = formatCount(cropTotal.loadCount, 'load');
  if (findById(crops, cropTotal.cropId) === null) return `${NO_CROP_HINT} for ${loads}`;

  const { bushels, moisture, notes } = formatDryCaptions({ ...cropTotal, cropTotals: [cropTotal] }, crops);
  if (bushels === null) return `${loads} without moisture`;
  return [bushels, `${moisture} moisture`, ...notes].join('\n');
}
