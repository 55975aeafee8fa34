import type { Transfer } from '../entities/transfer';
import { formatCsv, formatCsvRows, type CsvCell } from './format-csv';
import { createLocalTimeFormatter } from './local-time';
import { getWeightCell, indexById, type CsvLists, type RecordCsvFormatter } from './record-csv';

const COLUMN_NAMES = [
  'Date',
  'Time',
  'Timestamp (UTC)',
  'From',
  'To',
  'Crop',
  'Weight (lb)',
  'Weight (kg)',
  'Bushels',
  'Note',
];

/** Local times are in the system's zone. */
export function createTransferCsvFormatter(lists: CsvLists): RecordCsvFormatter<Transfer> {
  const formatLocalTime = createLocalTimeFormatter();
  const crops = indexById(lists.crops);
  const destinations = indexById(lists.destinations);

  function createRow({ at, fromDestinationId, toDestinationId, cropId, amountLb, note }: Transfer): CsvCell[] {
    const crop = crops.get(cropId);
    return [
      ...formatLocalTime(at),
      at,
      fromDestinationId === null ? 'Opening balance' : (destinations.get(fromDestinationId)?.name ?? null),
      toDestinationId === null ? 'Sold or out' : (destinations.get(toDestinationId)?.name ?? null),
      crop?.name ?? null,
      getWeightCell(amountLb, 'lb'),
      getWeightCell(amountLb, 'kg'),
      getWeightCell(amountLb, 'bu', crop),
      note,
    ];
  }

  return { header: formatCsv(COLUMN_NAMES, []), formatRecords: (records) => formatCsvRows(records.map(createRow)) };
}
