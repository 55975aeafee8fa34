import { DEFAULT_CART_SETTINGS } from '@cartload/domain/entities/cart';
import { getFieldSeasonId } from '@cartload/domain/entities/lists';
import type { RecordSet } from '@cartload/domain/entities/registry';
import { getSeasonRange, getSeasonYear } from '@cartload/domain/season';
import dayjs from 'dayjs';

import { createRandom } from '../random';
import { DEMO_CARTS, DEMO_DESTINATIONS, DEMO_FIELDS, DEMO_TRUCKS, getDemoFieldBounds } from './demo-lists';
import { createDemoTransactions, REALISTIC_TRANSACTION_COUNT } from './demo-transactions';

export interface DemoSeasonOptions {
  transactionCount?: number;
  seed?: number;
}

const SEASON_START_MONTH = 4;

const DEMO_TRANSFERS = [
  {
    daysAgo: 16,
    fromDestinationId: null,
    toDestinationId: 'destination-bin-3',
    amountLb: 179_200,
    note: 'Carried over from last year',
  },
  {
    daysAgo: 3,
    fromDestinationId: 'destination-bin-3',
    toDestinationId: null,
    amountLb: 140_000,
    note: 'Sold to the feedlot',
  },
  {
    daysAgo: 1,
    fromDestinationId: 'destination-bin-3',
    toDestinationId: 'destination-co-op',
    amountLb: 224_000,
    note: '',
  },
];

function createBoundaryGeoJson(fieldId: string): string {
  const { west, east, south, north } = getDemoFieldBounds(fieldId);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return JSON.stringify({ type: 'MultiPolygon', coordinates: [[ring]] });
}

/** A corn and soybean harvest over the last two weeks. It references the default crops, but does not contain them. */
export function createDemoSeason(
  farmId: string,
  { transactionCount = REALISTIC_TRANSACTION_COUNT, seed = 1 }: DemoSeasonOptions = {},
): RecordSet {
  const seasonYear = getSeasonYear(new Date(), SEASON_START_MONTH);
  const seasonStart = getSeasonRange(seasonYear, SEASON_START_MONTH).from;
  const synced = { farmId, updatedAt: seasonStart, deleted: false };
  const listItem = { ...synced, archived: false };

  return {
    farms: [],
    crops: [],
    fields: DEMO_FIELDS.map(({ id, name, acres }) => ({
      ...listItem,
      id,
      name,
      acres,
      boundaryGeoJson: createBoundaryGeoJson(id),
    })),
    fieldSeasons: DEMO_FIELDS.map(({ id, cropId, acres, landlordName, landlordSharePct }, index) => ({
      ...synced,
      id: getFieldSeasonId(id, seasonYear),
      fieldId: id,
      seasonYear,
      cropId,
      acres,
      landlordName,
      landlordSharePct,
      insuranceUnit: `0001-000${index + 1}`,
    })),
    trucks: DEMO_TRUCKS.map((truck) => ({ ...listItem, ...truck })),
    truckStatuses: DEMO_TRUCKS.map(({ id }) => ({ ...synced, id, truckId: id, emptiedAt: new Date().toISOString() })),
    destinations: DEMO_DESTINATIONS.map((destination) => ({ ...listItem, ...destination, capacityUnit: 'bu' })),
    carts: DEMO_CARTS.map((cart) => ({
      ...synced,
      ...DEFAULT_CART_SETTINGS,
      ...cart,
      scaleDeviceId: '',
      tareOffsetLb: 0,
      recordingDeviceId: null,
      takenOverAt: null,
      calibratedAt: null,
    })),
    calibrationRecords: [],
    transactions: createDemoTransactions(createRandom(seed), farmId, transactionCount, Date.parse(seasonStart)),
    transfers: DEMO_TRANSFERS.map(({ daysAgo, ...transfer }) => ({
      ...synced,
      ...transfer,
      id: `transfer-${daysAgo}`,
      cropId: 'crop-corn',
      at: dayjs().subtract(daysAgo, 'day').hour(9).minute(5).toISOString(),
    })),
  };
}
