import { convertFromLb, type MassUnit } from '@cartload/domain/units';
import { WEIGHT_SOURCE_LABELS } from '@cartload/domain/weight-source';
import { sumBy } from 'es-toolkit';

import { findById, type Catalog } from '@/db/repositories/catalog';
import type { Load } from '@/db/repositories/loads';
import { formatDayParam } from '@/lib/day-interval';
import { formatDate, formatTime } from '@/lib/format-date';
import { formatMoisture, formatWeight } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';

import {
  createDocument,
  formatBushels,
  renderCaptioned,
  renderDefinitions,
  renderNotes,
  renderSignatureLines,
  type PrintDocument,
} from './document-layout';
import { describeDryBushels, sumDryBushels } from './dry-bushels';
import { html } from './html';
import { listLoadMarks } from './load-marks';

/** The ticket of load.transaction. It does not name the fields or destinations of the load's other parts. */
export function createLoadTicket(
  { transaction, original, records }: Load,
  catalog: Catalog,
  unit: MassUnit,
): PrintDocument {
  const { weightLb, moisturePct, recordedAt, loadNumber, notes } = transaction;
  const { lat, lon, measuredWeightLb } = original;
  const crop = findById(catalog.crops, transaction.cropId);
  const destination = findById(catalog.destinations, transaction.destinationId);
  const loadWeightLb = sumBy(records, (record) => record.weightLb);
  const marks = listLoadMarks({ ...transaction, loadWeightLb, scaleWeightLb: measuredWeightLb }, unit);

  const figures = {
    'Net weight': formatWeight(weightLb, unit),
    Bushels: formatBushels(convertFromLb(weightLb, 'bu', crop?.testWeightLbPerBu ?? null)),
    Moisture: moisturePct !== null && formatMoisture(moisturePct),
    'Dry bushels': moisturePct !== null && formatBushels(sumDryBushels([transaction], crop)),
  };
  const details = {
    Field: findById(catalog.fields, transaction.fieldId)?.name ?? null,
    Crop: crop?.name ?? null,
    Truck: findById(catalog.trucks, transaction.truckId)?.name ?? null,
    Destination: destination && renderCaptioned(destination.name, destination.locationDescription),
    Cart: findById(catalog.carts, transaction.cartId)?.name ?? null,
    'Weight source': joinCaption(...marks) || WEIGHT_SOURCE_LABELS.scale,
    'GPS position': lat !== null && lon !== null && `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
  };

  return createDocument({
    title: loadNumber === null ? 'Load ticket' : `Load ticket ${loadNumber}`,
    subject: formatDayParam(recordedAt),
    subtitle: joinCaption(formatDate(recordedAt), formatTime(recordedAt)),
    farmName: catalog.farm.name,
    body: [
      renderDefinitions(figures, 'figures'),
      crop && moisturePct !== null && renderNotes([describeDryBushels(crop)]),
      renderDefinitions(details, 'details'),
      notes &&
        html`<h2>Notes</h2>
          <p class="multiline">${notes}</p>`,
      renderSignatureLines('Cart operator', 'Driver'),
    ],
  });
}
