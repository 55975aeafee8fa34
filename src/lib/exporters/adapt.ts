// The ADAPT Standard root document: one work record per harvest, with one operation per load.
import type { Crop } from '@cartload/domain/entities/lists';
import { getSeasonRange } from '@cartload/domain/season';
import { compact, round, uniq } from 'es-toolkit';
import type { MultiPolygon, Position } from 'geojson';

import type { Catalog } from '@/db/repositories/catalog';
import { mapInTimeSlices } from '@/lib/map-in-time-slices';

import { createOperation, getProductId } from './adapt-operation';
import {
  formatHarvestName,
  listHarvestedCrops,
  listHarvestedFields,
  type ExportedField,
  type Harvest,
} from './harvests';

const ADAPT_VERSION = '2.0.2';
const SQUARE_METERS_PER_HECTARE = 10_000;
const GROWER_ID = 'grower';
const FARM_ID = 'farm';

const getSeasonId = (seasonYear: number) => `season-${seasonYear}`;
const getBoundaryId = (fieldId: string) => `boundary-${fieldId}`;
const getHarvestKey = ({ seasonYear, field, crop }: Harvest) => `${seasonYear}-${field.id}-${crop?.id ?? 'no-crop'}`;
const getCropZoneId = (harvest: Harvest) => `zone-${getHarvestKey(harvest)}`;

export async function formatAdaptJson(harvests: Harvest[], catalog: Catalog): Promise<string> {
  // One JSON.stringify call for every load would block a tablet for seconds.
  const workRecords = await mapInTimeSlices(harvests, (harvest) => JSON.stringify(createWorkRecord(harvest, catalog)));
  const properties = [
    `"rootSchemaVersion":"${ADAPT_VERSION}"`,
    `"dataTypeDefinitionVersion":"${ADAPT_VERSION}"`,
    `"catalog":${JSON.stringify(createAdaptCatalog(harvests, catalog))}`,
    `"documents":{"workRecords":[${workRecords.join(',')}]}`,
  ];
  return `{${properties.join(',')}}`;
}

function createAdaptCatalog(harvests: Harvest[], { farm, carts }: Catalog) {
  const crops = listHarvestedCrops(harvests);
  const fields = listHarvestedFields(harvests);
  const seasonYears = uniq(harvests.map((harvest) => harvest.seasonYear));

  return {
    growers: [{ id: { referenceId: GROWER_ID }, name: farm.name }],
    farms: [{ id: { referenceId: FARM_ID }, name: farm.name, growerId: GROWER_ID }],
    seasons: seasonYears.map((seasonYear) => createSeason(seasonYear, farm.seasonStartMonth)),
    fields: fields.map(createField),
    fieldBoundaries: compact(fields.map(createFieldBoundary)),
    crops: crops.map(createCrop),
    products: crops.map(createProduct),
    cropZones: compact(harvests.map(createCropZone)),
    devices: carts.map(({ id, name }) => ({ id: { referenceId: id }, name })),
  };
}

function createQuantity(numericValue: number, unitOfMeasureCode: 'ha' | 'prcnt') {
  return { numericValue: round(numericValue, 4), unitOfMeasureCode };
}

function createSeason(seasonYear: number, seasonStartMonth: number) {
  const { from, to } = getSeasonRange(seasonYear, seasonStartMonth);
  return { id: { referenceId: getSeasonId(seasonYear) }, name: String(seasonYear), start: from, end: to };
}

function createField({ id, name, areaSquareMeters, boundary }: ExportedField) {
  return {
    id: { referenceId: id },
    name,
    farmId: FARM_ID,
    arableArea: areaSquareMeters ? createQuantity(areaSquareMeters / SQUARE_METERS_PER_HECTARE, 'ha') : undefined,
    activeBoundaryId: boundary ? getBoundaryId(id) : undefined,
  };
}

function createFieldBoundary({ id, name, boundary }: ExportedField) {
  if (!boundary) return null;
  return { id: { referenceId: getBoundaryId(id) }, name, fieldId: id, boundary: { geometry: formatWkt(boundary) } };
}

function formatWkt({ coordinates }: MultiPolygon): string {
  const formatRing = (ring: Position[]) => `(${ring.map(([lon, lat]) => `${lon} ${lat}`).join(', ')})`;
  const polygons = coordinates.map((rings) => `(${rings.map(formatRing).join(', ')})`);
  return `MULTIPOLYGON (${polygons.join(', ')})`;
}

function createCrop({ id, name, testWeightLbPerBu, standardMoisturePct }: Crop) {
  return {
    id: { referenceId: id },
    name,
    description: `${testWeightLbPerBu} lb per bushel`,
    standardPayableMoisture: createQuantity(standardMoisturePct, 'prcnt'),
  };
}

function createProduct(crop: Crop) {
  return {
    id: { referenceId: getProductId(crop) },
    name: crop.name,
    productTypeCode: 'HARVESTED_PRODUCT',
    productFormCode: 'SOLID',
    cropId: crop.id,
  };
}

function createCropZone(harvest: Harvest) {
  const { seasonYear, field, crop } = harvest;
  if (!crop) return null;
  return {
    id: { referenceId: getCropZoneId(harvest) },
    name: formatHarvestName(harvest),
    fieldId: field.id,
    cropId: crop.id,
    seasonIds: [getSeasonId(seasonYear)],
  };
}

function createWorkRecord(harvest: Harvest, catalog: Catalog) {
  const { seasonYear, field, crop, records } = harvest;
  return {
    id: { referenceId: `harvest-${getHarvestKey(harvest)}` },
    name: formatHarvestName(harvest),
    seasonId: getSeasonId(seasonYear),
    fieldId: field.id,
    cropZoneId: crop ? getCropZoneId(harvest) : undefined,
    operations: records.map((record) => createOperation(record, crop, catalog)),
  };
}
