// ISO 11783-10 version 4.3 TaskData: one completed task per harvest, with one Time element per load.
import { compact } from 'es-toolkit';
import type { Position } from 'geojson';

import { formatHarvestName, listHarvestedCrops, listHarvestedFields, type Harvest } from './harvests';
import { createIsoElement, formatCoordinate, formatDesignator, formatUniqueDesignators } from './isoxml-elements';
import { CART_ALLOCATION, CART_DEVICE, listTimeElements } from './isoxml-totals';
import { serializeXml, type XmlElement } from './xml';
import { zipTextFile } from './zip';

const OWNER_IDS = { customerId: 'CTR1', farmId: 'FRM1' };
const ORIGIN_MANAGEMENT_SOFTWARE = 1;
const TASK_STATUS_COMPLETED = 4;
const POLYGON_TYPE_FIELD_BOUNDARY = 1;
const LINE_TYPE_EXTERIOR = 1;
const LINE_TYPE_INTERIOR = 2;
const POINT_TYPE_OTHER = 2;

/** Returns a zip archive that contains TASKDATA/TASKDATA.XML. */
export function createTaskDataZip(harvests: Harvest[], farmName: string, appVersion: string): Promise<Uint8Array> {
  const attributes = {
    VersionMajor: 4,
    VersionMinor: 3,
    ManagementSoftwareManufacturer: 'Cartload',
    ManagementSoftwareVersion: appVersion,
    DataTransferOrigin: ORIGIN_MANAGEMENT_SOFTWARE,
  };
  const lines = serializeXml({ name: 'ISO11783_TaskData', attributes }, generateElements(harvests, farmName));
  return zipTextFile('TASKDATA/TASKDATA.XML', lines);
}

function* generateElements(harvests: Harvest[], farmName: string): Generator<XmlElement> {
  const { customerId, farmId } = OWNER_IDS;
  yield createIsoElement('Customer', { id: customerId, lastName: formatDesignator(farmName) });
  yield createIsoElement('Farm', { id: farmId, designator: formatDesignator(farmName), customerId });
  yield CART_DEVICE;

  const crops = listHarvestedCrops(harvests);
  for (const [index, designator] of formatUniqueDesignators(crops.map((crop) => crop.name)).entries()) {
    yield createIsoElement('CropType', { id: `CTP${index + 1}`, designator });
    yield createIsoElement('Product', { id: `PDT${index + 1}`, designator });
  }

  const fields = listHarvestedFields(harvests);
  const fieldDesignators = formatUniqueDesignators(fields.map((field) => field.name));
  for (const [index, { id, areaSquareMeters, boundary }] of fields.entries()) {
    const fieldCrops = listHarvestedCrops(harvests.filter(({ field }) => field.id === id));
    const values = {
      ...OWNER_IDS,
      id: `PFD${index + 1}`,
      designator: fieldDesignators[index],
      areaSquareMeters: Math.round(areaSquareMeters ?? 0),
      // A partfield has one crop type, so with several crops only the products of its tasks name them.
      cropTypeId: fieldCrops.length === 1 ? `CTP${crops.indexOf(fieldCrops[0]!) + 1}` : undefined,
    };
    yield createIsoElement('Partfield', values, boundary?.coordinates.map(createPolygon));
  }

  for (const [index, harvest] of harvests.entries()) {
    const { field, crop } = harvest;
    const values = {
      ...OWNER_IDS,
      id: `TSK${index + 1}`,
      designator: formatDesignator(formatHarvestName(harvest)),
      partfieldId: `PFD${fields.findIndex(({ id }) => id === field.id) + 1}`,
      status: TASK_STATUS_COMPLETED,
    };
    const product = crop && createIsoElement('ProductAllocation', { productId: `PDT${crops.indexOf(crop) + 1}` });
    yield createIsoElement('Task', values, compact([CART_ALLOCATION, product, ...listTimeElements(harvest)]));
  }
}

function createPolygon(rings: Position[][]): XmlElement {
  const lineStrings = rings.map((ring, index) =>
    createIsoElement(
      'LineString',
      { type: index === 0 ? LINE_TYPE_EXTERIOR : LINE_TYPE_INTERIOR },
      ring.map(createPoint),
    ),
  );
  return createIsoElement('Polygon', { type: POLYGON_TYPE_FIELD_BOUNDARY }, lineStrings);
}

function createPoint([lon, lat]: Position): XmlElement {
  return createIsoElement('Point', {
    type: POINT_TYPE_OTHER,
    north: formatCoordinate(lat!),
    east: formatCoordinate(lon!),
  });
}
