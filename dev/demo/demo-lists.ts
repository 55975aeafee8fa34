import { SQUARE_METERS_PER_ACRE } from '@cartload/domain/units';

const CORN = 'crop-corn';
const SOYBEANS = 'crop-soybeans';
const OWNED = { landlordName: '', landlordSharePct: null };

/** In harvest order. */
export const DEMO_FIELDS = [
  { id: 'field-west', name: 'West Quarter', acres: 157, cropId: SOYBEANS, wetLbPerAcre: 3790, ...OWNED },
  {
    id: 'field-church',
    name: 'Church',
    acres: 152,
    cropId: SOYBEANS,
    wetLbPerAcre: 3510,
    landlordName: 'St. Olaf Parish',
    landlordSharePct: 40,
  },
  { id: 'field-home', name: 'Home Section', acres: 310, cropId: CORN, wetLbPerAcre: 12_600, ...OWNED },
  {
    id: 'field-airport',
    name: 'Airport',
    acres: 71,
    cropId: CORN,
    wetLbPerAcre: 10_900,
    landlordName: 'Marjorie Lindqvist',
    landlordSharePct: 50,
  },
  {
    id: 'field-creek',
    name: 'Creek Bottom',
    acres: 160,
    cropId: CORN,
    wetLbPerAcre: 11_500,
    landlordName: 'Marjorie Lindqvist',
    landlordSharePct: 33.33,
  },
  { id: 'field-north', name: 'North 80', acres: 80, cropId: CORN, wetLbPerAcre: 12_800, ...OWNED },
];

export const DEMO_TRUCKS = [
  { id: 'truck-red', name: 'Red semi', capacityLb: 55_000 },
  { id: 'truck-white', name: 'White semi', capacityLb: 55_000 },
  { id: 'truck-tandem', name: 'Tandem', capacityLb: 34_000 },
];

export const DEMO_DESTINATIONS = [
  {
    id: 'destination-bin-1',
    name: 'Bin 1',
    type: 'bin',
    capacityAmount: 24_000,
    locationDescription: 'Home yard, east row',
  },
  {
    id: 'destination-bin-3',
    name: 'Bin 3',
    type: 'bin',
    capacityAmount: 70_000,
    locationDescription: 'Home yard, by the dryer',
  },
  {
    id: 'destination-bag',
    name: 'Creek bag',
    type: 'bag',
    capacityAmount: 33_000,
    locationDescription: 'Creek Bottom headland',
  },
  {
    id: 'destination-co-op',
    name: 'Co-op',
    type: 'elevator',
    capacityAmount: null,
    locationDescription: 'Highway 17, Luther',
  },
  {
    id: 'destination-contract',
    name: 'Ethanol contract 4417',
    type: 'contract',
    capacityAmount: 40_000,
    locationDescription: 'Nevada, Iowa',
  },
] as const;

/** Where each crop is hauled. A repeated id receives more loads. */
export const DESTINATION_IDS_BY_CROP: Record<string, string[]> = {
  [SOYBEANS]: ['destination-bin-1'],
  [CORN]: ['destination-bin-3', 'destination-bin-3', 'destination-bag', 'destination-co-op', 'destination-contract'],
};

export const DEMO_CARTS = [
  { id: 'cart-1', name: 'Cart 1', scaleName: 'Kinze 1121' },
  { id: 'cart-2', name: 'Cart 2', scaleName: 'Brent 1196' },
  { id: 'cart-3', name: 'Cart 3', scaleName: 'J&M 1112' },
];

const METERS_PER_DEGREE_LAT = 111_060;
const METERS_PER_DEGREE_LON = 82_850;
/** Half a mile, the side of a quarter section. */
const FIELD_WIDTH_M = 805;

/** The fields are rectangles in a west-to-east row in central Iowa, at 42° N. */
export function getDemoFieldBounds(fieldId: string) {
  const fieldIndex = DEMO_FIELDS.findIndex((field) => field.id === fieldId);
  const heightM = (DEMO_FIELDS[fieldIndex]!.acres * SQUARE_METERS_PER_ACRE) / FIELD_WIDTH_M;
  const west = -93.8 + fieldIndex * 0.011;
  return {
    west,
    east: west + FIELD_WIDTH_M / METERS_PER_DEGREE_LON,
    south: 42,
    north: 42 + heightM / METERS_PER_DEGREE_LAT,
  };
}
