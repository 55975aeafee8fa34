import type { CalibrationRecord } from '@cartload/domain/entities/cart';
import type { TimeRange } from '@cartload/domain/season';
import type { MassUnit } from '@cartload/domain/units';
import { orderBy, uniqBy } from 'es-toolkit';

import { findById, type Catalog } from '@/db/repositories/catalog';
import { formatDate } from '@/lib/format-date';
import { formatWeight, NO_VALUE } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import { renderCaptioned, renderTable, type Column } from './document-layout';
import { html, type Html } from './html';

const KIND_LABELS = {
  scale: 'Cart scale against a known weight',
  remote: 'Factor set remotely by the owner',
  yieldMonitor: 'Yield monitor against the cart',
};

const COLUMNS: Column[] = [
  { heading: 'Date', widthPct: 13 },
  { heading: 'Calibration' },
  { heading: 'Cart', widthPct: 18 },
  { heading: 'Cart weight', widthPct: 13, isNumeric: true },
  { heading: 'Compared with', widthPct: 14, isNumeric: true },
  { heading: 'Scale factor', widthPct: 11, isNumeric: true },
];

/** Lists the calibrations in range, and each cart's last earlier one, whose factor applied when range began. */
export function renderCalibrationTable(
  records: CalibrationRecord[],
  range: TimeRange,
  catalog: Catalog,
  unit: MassUnit,
): Html {
  const latestFirst = orderBy(records, ['calibratedAt'], ['desc']);
  const earlier = latestFirst.filter(({ kind, calibratedAt }) => kind !== 'yieldMonitor' && calibratedAt < range.from);
  const inRange = latestFirst.filter(({ calibratedAt }) => calibratedAt >= range.from && calibratedAt < range.to);
  const listedRecords = [...inRange, ...uniqBy(earlier, (record) => record.cartId)].reverse();
  if (listedRecords.length === 0) return html`<p>No calibrations are recorded.</p>`;

  const rows = listedRecords.map((record) => [
    formatDate(record.calibratedAt),
    renderCaptioned(
      KIND_LABELS[record.kind],
      joinCaption(findById(catalog.fields, record.fieldId)?.name, findById(catalog.crops, record.cropId)?.name),
    ),
    findById(catalog.carts, record.cartId)?.name ?? NO_VALUE,
    record.kind === 'remote' ? NO_VALUE : formatWeight(record.cartWeightLb, unit),
    record.kind === 'remote' ? NO_VALUE : formatWeight(record.referenceWeightLb, unit),
    record.kind === 'yieldMonitor' ? NO_VALUE : record.calibrationFactor.toFixed(4),
  ]);
  return renderTable({ columns: COLUMNS, rows });
}
