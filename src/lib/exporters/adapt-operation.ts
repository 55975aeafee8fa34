import type { CsvTransaction } from '@cartload/domain/csv/transactions-csv';
import type { Crop } from '@cartload/domain/entities/lists';
import { calculateDryWeightLb } from '@cartload/domain/moisture';
import { getLoadId } from '@cartload/domain/split-load';
import { convertFromLb } from '@cartload/domain/units';
import { getWeightSource, WEIGHT_SOURCE_LABELS } from '@cartload/domain/weight-source';
import { compact, round } from 'es-toolkit';

import { findById, type Catalog } from '@/db/repositories/catalog';

export function getProductId(crop: Crop): string {
  return `product-${crop.id}`;
}

/** The HARVEST operation of one record. The parts of a split load share their harvestLoadIdentifier. */
export function createOperation(record: CsvTransaction, crop: Crop | null, catalog: Catalog) {
  const { id, loadNumber, recordedAt } = record;
  const cart = findById(catalog.carts, record.cartId);
  const measurements = listMeasurements(record, crop);
  const getVariableId = (index: number) => `${id}-${index + 1}`;

  return {
    id: { referenceId: id },
    name: loadNumber === null ? 'Load' : `Load ${loadNumber}`,
    operationTypeCode: 'HARVEST',
    // A loadNumber can repeat after a takeover, and farm software would then merge two loads.
    harvestLoadIdentifier: getLoadId(record),
    timeScopes: [{ dateContextCode: 'ACTUAL', start: recordedAt, end: recordedAt }],
    productIds: crop ? [getProductId(crop)] : undefined,
    deviceConfiguration: cart ? { deviceId: cart.id } : undefined,
    variables: measurements.map(({ name, definitionCode }, index) => ({
      id: { referenceId: getVariableId(index) },
      name,
      definitionCode,
    })),
    summaryValues: measurements.map(({ value }, index) => ({
      variableId: getVariableId(index),
      valueText: String(round(value, 2)),
    })),
    notes: listNotes(record, catalog),
  };
}

/** Each definitionCode fixes the unit of its value: kilograms or percent. */
function listMeasurements({ weightLb, moisturePct }: CsvTransaction, crop: Crop | null) {
  return compact([
    { name: 'Wet mass', definitionCode: 'YieldTotalWetMass', value: convertFromLb(weightLb, 'kg') },
    crop && {
      name: 'Dry mass',
      definitionCode: 'YieldTotalDryMass',
      value: convertFromLb(calculateDryWeightLb(weightLb, moisturePct, crop.standardMoisturePct), 'kg'),
    },
    moisturePct !== null && { name: 'Moisture', definitionCode: 'CommodityMoisture', value: moisturePct },
  ]);
}

/** The properties for which an operation has no standard counterpart. */
function listNotes(record: CsvTransaction, { trucks, destinations }: Catalog): string[] {
  const truck = findById(trucks, record.truckId);
  const destination = findById(destinations, record.destinationId);
  return compact([
    `Weight source: ${WEIGHT_SOURCE_LABELS[getWeightSource(record)]}`,
    truck && `Truck: ${truck.name}`,
    destination && `Destination: ${destination.name}`,
    record.lat !== null && record.lon !== null && `GPS position: ${record.lat}, ${record.lon}`,
    record.notes,
  ]);
}
