import type { Crop } from '@cartload/domain/entities/lists';
import { EMPTY_FIELD_SEASON_TERMS, getFieldSeasonTerms } from '@cartload/domain/field-season';
import { getLoadId } from '@cartload/domain/split-load';
import { convertFromLb, type MassUnit } from '@cartload/domain/units';
import { groupBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import { findById, type Catalog } from '@/db/repositories/catalog';
import type { ReportRecord } from '@/db/repositories/report-records';
import { formatAcres } from '@/lib/boundaries/acres';
import { formatDate, formatTime } from '@/lib/format-date';
import { formatMoisture, formatNumber, NO_VALUE } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import { getNameKey } from '@/lib/list-names';
import { getCropName } from '@/lib/totals/total-captions';

import { formatBushels, renderCaptioned, renderTable, type Column } from './document-layout';
import { sumDryBushels } from './dry-bushels';
import { html, type Html } from './html';
import { listLoadMarks } from './load-marks';

/** The records of one crop on one field. */
interface Production {
  crop: Crop | null;
  cropName: string;
  insuranceUnit: string;
  fieldName: string;
  acres: number | null;
  records: ReportRecord[];
}

export function countLoads(records: ReportRecord[]): number {
  return uniqBy(records, getLoadId).length;
}

/** Groups records by crop and field, sorted by crop, insurance unit and field. */
export function listProductions(records: ReportRecord[], catalog: Catalog, seasonYear: number): Production[] {
  const groups = Object.values(groupBy(records, ({ cropId, fieldId }) => `${cropId} ${fieldId}`));
  const productions = groups.map((groupRecords) => {
    const { cropId, fieldId } = groupRecords[0]!;
    const field = findById(catalog.fields, fieldId);
    const terms = field ? getFieldSeasonTerms(field, catalog.fieldSeasons, seasonYear) : EMPTY_FIELD_SEASON_TERMS;
    return {
      crop: findById(catalog.crops, cropId),
      cropName: getCropName(catalog.crops, cropId),
      insuranceUnit: terms.insuranceUnit,
      fieldName: field?.name ?? 'No field',
      acres: terms.acres,
      records: groupRecords,
    };
  });
  return sortBy(productions, [({ crop }) => !crop, 'cropName', 'insuranceUnit', 'fieldName']);
}

function formatWeightSum(records: ReportRecord[], unit: MassUnit): string {
  const weightLb = sumBy(records, (record) => record.weightLb);
  return formatNumber(convertFromLb(weightLb, unit));
}

/** One row per crop and insurance unit, which is how production is reported, and one total per crop. */
export function renderUnitTable(productions: Production[], unit: MassUnit): Html {
  function listFigures(group: Production[]): string[] {
    const records = group.flatMap((production) => production.records);
    const dryBushels = sumDryBushels(records, group[0]!.crop);
    return [formatNumber(countLoads(records)), formatWeightSum(records, unit), formatBushels(dryBushels)];
  }

  const unitGroups = groupBy(productions, ({ crop, insuranceUnit }) => `${crop?.id} ${getNameKey(insuranceUnit)}`);
  const cropGroups = groupBy(productions, ({ crop }) => crop?.id ?? '');
  return renderTable({
    columns: [
      { heading: 'Crop', widthPct: 16 },
      { heading: 'Unit', widthPct: 16 },
      { heading: 'Fields' },
      { heading: 'Loads', widthPct: 8, isNumeric: true },
      { heading: `Weight (${unit})`, widthPct: 14, isNumeric: true },
      { heading: 'Dry bushels', widthPct: 13, isNumeric: true },
    ],
    rows: Object.values(unitGroups).map((group) => [
      group[0]!.cropName,
      group[0]!.insuranceUnit || 'No unit',
      joinCaption(...group.map((production) => production.fieldName)),
      ...listFigures(group),
    ]),
    totalRows: Object.values(cropGroups).map((group) => [`${group[0]!.cropName} total`, '', '', ...listFigures(group)]),
  });
}

export function renderLoadTable(production: Production, { carts, destinations }: Catalog, unit: MassUnit): Html {
  const { crop, cropName, insuranceUnit, fieldName, acres, records } = production;
  const columns: Column[] = [
    { heading: 'Load', widthPct: 12 },
    { heading: 'Date', widthPct: 12 },
    { heading: `Weight (${unit})`, widthPct: 12, isNumeric: true },
    { heading: 'Moisture', widthPct: 9, isNumeric: true },
    { heading: 'Dry bushels', widthPct: 11, isNumeric: true },
    { heading: 'Destination and location' },
    { heading: 'Remarks', widthPct: 19 },
  ];

  const rows = records.map((record) => {
    const destination = findById(destinations, record.destinationId);
    return [
      renderCaptioned(String(record.loadNumber ?? NO_VALUE), findById(carts, record.cartId)?.name),
      renderCaptioned(formatDate(record.recordedAt), formatTime(record.recordedAt)),
      formatWeightSum([record], unit),
      record.moisturePct === null ? NO_VALUE : formatMoisture(record.moisturePct),
      formatBushels(sumDryBushels([record], crop)),
      renderCaptioned(destination?.name ?? NO_VALUE, destination?.locationDescription),
      listLoadMarks(record, unit).map((mark) => html`<p>${mark}</p>`),
    ];
  });
  return renderTable({
    title: joinCaption(
      cropName,
      insuranceUnit && `Unit ${insuranceUnit}`,
      fieldName,
      acres !== null && formatAcres(acres),
    ),
    columns,
    rows,
    totalRows: [['Total', '', formatWeightSum(records, unit), '', formatBushels(sumDryBushels(records, crop))]],
  });
}
