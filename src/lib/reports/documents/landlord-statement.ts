import type { Crop } from '@cartload/domain/entities/lists';
import { getSeasonRange } from '@cartload/domain/season';
import { convertFromLb, type MassUnit } from '@cartload/domain/units';
import { compact, sumBy, uniq } from 'es-toolkit';

import type { FarmData } from '@/db/farm-data';
import { findById } from '@/db/repositories/catalog';
import { formatCount, formatMoisture, formatNumber, NO_VALUE } from '@/lib/format-number';
import { getDryFigures } from '@/lib/totals/dry-figures';
import { getListTotals, type CropTotal } from '@/lib/totals/totals';

import {
  createDocument,
  formatBushels,
  renderCaptioned,
  renderDefinitions,
  renderNotes,
  renderTable,
  type Column,
  type PrintDocument,
} from './document-layout';
import { describeDryBushels } from './dry-bushels';
import { html, type HtmlContent } from './html';
import type { Landlord, Lease } from './landlords';

/** One crop of one field. */
interface StatementLine extends CropTotal {
  lease: Lease;
  crop: Crop | null;
  dryBushels: number | null;
  dryBushelsPerAcre: number | null;
  /** Null without a crop or a share. */
  shareBushels: number | null;
}

/** The statement contains the fields of landlord and nothing of any other field. */
export async function buildLandlordStatement(
  farmData: FarmData,
  landlord: Landlord,
  seasonYear: number,
  unit: MassUnit,
): Promise<PrintDocument> {
  const { farm, crops } = farmData.catalog.getState();
  const range = getSeasonRange(seasonYear, farm.seasonStartMonth);
  const { itemTotals } = await farmData.read((scope) => getListTotals(scope, 'fields', range));
  const lines = landlord.leases.flatMap((lease) => {
    const fieldTotal = itemTotals.find(({ itemId }) => itemId === lease.field.id);
    return listLines(lease, fieldTotal?.cropTotals ?? [], crops);
  });
  const cropSums = compact(uniq(lines.map((line) => line.crop))).map((crop) => sumLines(crop, lines));

  const shares = cropSums.map(({ crop, dryBushels, shareBushels }) =>
    shareBushels === null
      ? [`${crop.name} harvested`, renderCaptioned(formatBushels(dryBushels), 'dry bushels')]
      : [
          `${crop.name} share`,
          renderCaptioned(formatBushels(shareBushels), `of ${formatBushels(dryBushels)} dry bushels`),
        ],
  );
  const rows = lines.map((line) => listCells(line, unit));
  const totalRows = cropSums.map(({ crop, weightLb, dryBushels, shareBushels }) => {
    const weight = formatNumber(convertFromLb(weightLb, unit));
    return [`${crop.name} total`, '', '', weight, '', formatBushels(dryBushels), '', '', formatBushels(shareBushels)];
  });

  return createDocument({
    title: 'Landlord statement',
    subject: `${seasonYear} ${landlord.name}`,
    subtitle: `${seasonYear} harvest`,
    farmName: farm.name,
    body: [
      html`<h2>Prepared for ${landlord.name}</h2>`,
      renderDefinitions(Object.fromEntries(shares), 'figures'),
      html`<h2>Fields</h2>`,
      renderTable({ columns: listColumns(unit), rows, totalRows }),
      renderNotes([...listNotes(landlord, lines), ...cropSums.map(({ crop }) => describeDryBushels(crop))]),
    ],
  });
}

function listLines(lease: Lease, cropTotals: CropTotal[], crops: Crop[]): StatementLine[] {
  const { acres, landlordSharePct } = lease;
  const { dryBushelsPerAcre } = getDryFigures(cropTotals, crops, acres);
  return cropTotals.map((total) => {
    const { dryBushels } = getDryFigures([total], crops);
    const shareBushels =
      dryBushels === null || landlordSharePct === null ? null : (dryBushels * landlordSharePct) / 100;
    return { ...total, lease, crop: findById(crops, total.cropId), dryBushels, dryBushelsPerAcre, shareBushels };
  });
}

function sumLines(crop: Crop, allLines: StatementLine[]) {
  const lines = allLines.filter((line) => line.crop === crop);
  const hasShare = lines.some((line) => line.shareBushels !== null);
  return {
    crop,
    weightLb: sumBy(lines, (line) => line.weightLb),
    dryBushels: sumBy(lines, (line) => line.dryBushels ?? 0),
    shareBushels: hasShare ? sumBy(lines, (line) => line.shareBushels ?? 0) : null,
  };
}

function listColumns(unit: MassUnit): Column[] {
  return [
    { heading: 'Field and crop' },
    { heading: 'Acres', widthPct: 8, isNumeric: true },
    { heading: 'Loads', widthPct: 7, isNumeric: true },
    { heading: `Wet weight (${unit})`, widthPct: 13, isNumeric: true },
    { heading: 'Moisture', widthPct: 9, isNumeric: true },
    { heading: 'Dry bushels', widthPct: 12, isNumeric: true },
    { heading: 'Dry bu/ac', widthPct: 9, isNumeric: true },
    { heading: 'Share', widthPct: 8, isNumeric: true },
    { heading: 'Landlord’s dry bushels', widthPct: 12, isNumeric: true },
  ];
}

function listCells(line: StatementLine, unit: MassUnit): HtmlContent[] {
  const { field, acres, landlordSharePct } = line.lease;
  return [
    renderCaptioned(field.name, line.crop?.name ?? 'No crop'),
    acres === null ? NO_VALUE : formatNumber(acres, 2),
    formatNumber(line.loadCount),
    formatNumber(convertFromLb(line.weightLb, unit)),
    line.moisturePct === null ? NO_VALUE : formatMoisture(line.moisturePct),
    formatBushels(line.dryBushels),
    formatBushels(line.dryBushelsPerAcre),
    landlordSharePct === null ? NO_VALUE : `${formatNumber(landlordSharePct, 2)}%`,
    formatBushels(line.shareBushels),
  ];
}

function listNotes({ leases }: Landlord, lines: StatementLine[]): string[] {
  const lineNotes = lines.flatMap(({ lease, crop, loadCount, noMoistureLoadCount }) => {
    const { name } = lease.field;
    if (!crop)
      return `${name}: ${formatCount(loadCount, 'load')} without a crop left out of the bushels and the share.`;
    if (noMoistureLoadCount === 0) return [];
    return `${name}, ${crop.name}: ${formatCount(noMoistureLoadCount, 'load')} without moisture counted at wet weight.`;
  });
  const unharvestedLeases = leases.filter(
    (lease) => !lease.field.archived && !lines.some((line) => line.lease === lease),
  );
  const hasEveryMoisture = lines.length > 0 && lines.every((line) => line.noMoistureLoadCount === 0);
  return compact([
    hasEveryMoisture && 'Every load has a moisture reading.',
    ...lineNotes,
    ...unharvestedLeases.map(({ field }) => `${field.name}: no loads this season.`),
  ]);
}
