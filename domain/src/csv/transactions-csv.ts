import type { Transaction } from '../entities/transaction';
import { calculateDryWeightLb } from '../moisture';
import { getLoadId } from '../split-load';
import { getWeightSource, WEIGHT_SOURCE_LABELS } from '../weight-source';
import { formatCsv, formatCsvRows, type CsvCell } from './format-csv';
import { createLocalTimeFormatter } from './local-time';
import { getWeightCell, indexById, roundCell, type CsvLists, type RecordCsvFormatter } from './record-csv';

export type CsvTransaction = Omit<
  Transaction,
  'farmId' | 'updatedAt' | 'deleted' | 'calibrationFactor' | 'weightCurve' | 'partsWeightLb'
>;

const COLUMN_NAMES = [
  'Date',
  'Time',
  'Timestamp (UTC)',
  'Cart',
  'Load number',
  'Field',
  'Crop',
  'Truck',
  'Destination',
  'Weight (lb)',
  'Weight (kg)',
  'Bushels',
  'Dry bushels',
  'Moisture (%)',
  'Latitude',
  'Longitude',
  'Source',
  'Scale weight (lb)',
  'Notes',
  'Load ID',
];

/** Local times are in the IANA timeZone, or in the system's zone without it. */
export function createTransactionCsvFormatter(lists: CsvLists, timeZone?: string): RecordCsvFormatter<CsvTransaction> {
  const formatLocalTime = createLocalTimeFormatter(timeZone);
  const carts = indexById(lists.carts);
  const fields = indexById(lists.fields);
  const crops = indexById(lists.crops);
  const trucks = indexById(lists.trucks);
  const destinations = indexById(lists.destinations);

  function createRow(transaction: CsvTransaction): CsvCell[] {
    const { weightLb, moisturePct, recordedAt } = transaction;
    const crop = crops.get(transaction.cropId);
    return [
      ...formatLocalTime(recordedAt),
      recordedAt,
      carts.get(transaction.cartId)?.name ?? null,
      transaction.loadNumber,
      fields.get(transaction.fieldId)?.name ?? null,
      crop?.name ?? null,
      trucks.get(transaction.truckId)?.name ?? null,
      destinations.get(transaction.destinationId)?.name ?? null,
      getWeightCell(weightLb, 'lb'),
      getWeightCell(weightLb, 'kg'),
      getWeightCell(weightLb, 'bu', crop),
      crop ? getWeightCell(calculateDryWeightLb(weightLb, moisturePct, crop.standardMoisturePct), 'bu', crop) : null,
      roundCell(moisturePct),
      transaction.lat,
      transaction.lon,
      WEIGHT_SOURCE_LABELS[getWeightSource(transaction)],
      roundCell(transaction.measuredWeightLb),
      transaction.notes,
      getLoadId(transaction),
    ];
  }

  return { header: formatCsv(COLUMN_NAMES, []), formatRecords: (records) => formatCsvRows(records.map(createRow)) };
}
