import { getSeasonRange } from '@cartload/domain/season';
import type { MassUnit } from '@cartload/domain/units';
import { compact, uniq } from 'es-toolkit';

import type { FarmData } from '@/db/farm-data';
import { listRecords } from '@/db/repositories/records';
import { listReportRecords } from '@/db/repositories/report-records';
import { formatCount } from '@/lib/format-number';

import { assertLoadCount } from '../export-limit';
import { renderCalibrationTable } from './calibration-table';
import { createDocument, renderNotes, renderSignatureLines, type PrintDocument } from './document-layout';
import { describeDryBushels } from './dry-bushels';
import { html } from './html';
import { countLoads, listProductions, renderLoadTable, renderUnitTable } from './production-tables';

/** maxLoadCount fills over 200 pages. */
export const INSURANCE_RECORD_LIMIT = { maxLoadCount: 5000, advice: 'Make one record for each field.' };

/** The loads that a record lists: all of them, or those of one crop or field. */
export interface InsuranceCoverage {
  name: string;
  cropId?: string | null;
  fieldId?: string | null;
}

const MARK_LEGEND =
  'Typed in: not weighed by the cart. Estimated: the scale was unsteady or disconnected. ' +
  'Edited: changed from the scale’s weight. Split: one part of a load. All other weights are the scale’s own.';

/** Rejects with ExportLimitError beyond INSURANCE_RECORD_LIMIT. */
export async function buildInsuranceRecord(
  farmData: FarmData,
  { name, ...selection }: InsuranceCoverage,
  seasonYear: number,
  unit: MassUnit,
): Promise<PrintDocument> {
  const catalog = farmData.catalog.getState();
  const filter = { ...selection, range: getSeasonRange(seasonYear, catalog.farm.seasonStartMonth) };
  const { records, calibrations } = await farmData.read(async (scope) => {
    await assertLoadCount(scope, filter, INSURANCE_RECORD_LIMIT);
    return {
      records: await listReportRecords(scope, filter),
      calibrations: await listRecords(scope, 'calibrationRecords'),
    };
  });

  const productions = listProductions(records, catalog, seasonYear);
  const noMoistureLoadCount = countLoads(records.filter((record) => record.moisturePct === null));
  const notes = compact([
    noMoistureLoadCount > 0 && `${formatCount(noMoistureLoadCount, 'load')} without moisture counted at wet weight.`,
    ...uniq(productions.map(({ crop }) => crop && describeDryBushels(crop))),
    MARK_LEGEND,
  ]);

  return createDocument({
    title: 'Crop insurance record',
    subject: `${seasonYear} ${name}`,
    subtitle: `${seasonYear} harvest`,
    farmName: catalog.farm.name,
    body: [
      html`<h2>Production: ${name}</h2>`,
      renderUnitTable(productions, unit),
      renderNotes(notes),
      html`<h2>Calibrations</h2>`,
      renderCalibrationTable(calibrations, filter.range, catalog, unit),
      html`<h2>Loads</h2>`,
      productions.map((production) => renderLoadTable(production, catalog, unit)),
      renderSignatureLines('Insured’s signature', 'Date'),
    ],
  });
}
