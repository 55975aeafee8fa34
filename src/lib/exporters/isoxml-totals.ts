import { calculateDryWeightLb } from '@cartload/domain/moisture';
import { convertFromLb } from '@cartload/domain/units';
import { compact } from 'es-toolkit';

import type { Harvest } from './harvests';
import { createIsoElement, formatCoordinate } from './isoxml-elements';
import type { XmlElement } from './xml';

/** Identifiers of the ISO 11783-11 data dictionary. */
const DDI = { wetMassKg: '005A', dryMassKg: '00B7', referenceMoisturePpm: '00B8', averageMoisturePpm: '0106' };
const PPM_PER_PCT = 10_000;
const TIME_TYPE_EFFECTIVE = 4;
const POSITION_STATUS_GNSS_FIX = 1;
const ELEMENT_TYPE_DEVICE = 1;
const DEVICE_ID = 'DVC1';
const DEVICE_ELEMENT_ID = 'DET1';
/** An ISO 11783-5 NAME in the agricultural industry group, with no manufacturer code. */
const CLIENT_NAME = 'A000000000000001';

/** Every total must reference a device element. This device stands for all of the farm's carts. */
export const CART_DEVICE = createIsoElement(
  'Device',
  {
    id: DEVICE_ID,
    designator: 'Cartload grain cart',
    clientName: CLIENT_NAME,
    structureLabel: '00000000000001',
    localizationLabel: 'FF000000006E65',
  },
  [
    createIsoElement('DeviceElement', {
      id: DEVICE_ELEMENT_ID,
      objectId: 1,
      type: ELEMENT_TYPE_DEVICE,
      number: 0,
      parentObjectId: 0,
    }),
  ],
);

export const CART_ALLOCATION = createIsoElement('DeviceAllocation', { clientName: CLIENT_NAME, deviceId: DEVICE_ID });

function createTotal(ddi: string, value: number): XmlElement {
  return createIsoElement('DataLogValue', { ddi, value: Math.round(value), deviceElementId: DEVICE_ELEMENT_ID });
}

function createPosition(lat: number, lon: number): XmlElement {
  const coordinates = { north: formatCoordinate(lat), east: formatCoordinate(lon) };
  return createIsoElement('Position', { ...coordinates, status: POSITION_STATUS_GNSS_FIX });
}

/** Returns one Time per record. Its totals are cumulative, because readers take a task's totals from its last Time. */
export function listTimeElements({ crop, records }: Harvest): XmlElement[] {
  let wetWeightLb = 0;
  let dryWeightLb = 0;
  let sampledWeightLb = 0;
  let weightedMoistureSum = 0;

  return records.map(({ recordedAt, weightLb, moisturePct, lat, lon }) => {
    wetWeightLb += weightLb;
    if (crop) dryWeightLb += calculateDryWeightLb(weightLb, moisturePct, crop.standardMoisturePct);
    if (moisturePct !== null) {
      sampledWeightLb += weightLb;
      weightedMoistureSum += weightLb * moisturePct;
    }

    const children = compact([
      lat !== null && lon !== null && createPosition(lat, lon),
      createTotal(DDI.wetMassKg, convertFromLb(wetWeightLb, 'kg')),
      crop && createTotal(DDI.dryMassKg, convertFromLb(dryWeightLb, 'kg')),
      crop && createTotal(DDI.referenceMoisturePpm, crop.standardMoisturePct * PPM_PER_PCT),
      sampledWeightLb > 0 && createTotal(DDI.averageMoisturePpm, (weightedMoistureSum / sampledWeightLb) * PPM_PER_PCT),
    ]);
    return createIsoElement('Time', { start: recordedAt, stop: recordedAt, type: TIME_TYPE_EFFECTIVE }, children);
  });
}
