// The ISO 11783-10 elements that a harvest needs. In a file, each has a three-letter tag and one-letter attributes.
import type { XmlElement } from './xml';

const ELEMENTS = {
  Customer: { tag: 'CTR', letters: { id: 'A', lastName: 'B' } },
  Farm: { tag: 'FRM', letters: { id: 'A', designator: 'B', customerId: 'I' } },
  CropType: { tag: 'CTP', letters: { id: 'A', designator: 'B' } },
  Partfield: {
    tag: 'PFD',
    letters: { id: 'A', designator: 'C', areaSquareMeters: 'D', customerId: 'E', farmId: 'F', cropTypeId: 'G' },
  },
  Polygon: { tag: 'PLN', letters: { type: 'A' } },
  LineString: { tag: 'LSG', letters: { type: 'A' } },
  Point: { tag: 'PNT', letters: { type: 'A', north: 'C', east: 'D' } },
  Task: {
    tag: 'TSK',
    letters: { id: 'A', designator: 'B', customerId: 'C', farmId: 'D', partfieldId: 'E', status: 'G' },
  },
  Time: { tag: 'TIM', letters: { start: 'A', stop: 'B', type: 'D' } },
  Position: { tag: 'PTN', letters: { north: 'A', east: 'B', status: 'D' } },
  DataLogValue: { tag: 'DLV', letters: { ddi: 'A', value: 'B', deviceElementId: 'C' } },
  Device: {
    tag: 'DVC',
    letters: { id: 'A', designator: 'B', clientName: 'D', structureLabel: 'F', localizationLabel: 'G' },
  },
  DeviceElement: { tag: 'DET', letters: { id: 'A', objectId: 'B', type: 'C', number: 'E', parentObjectId: 'F' } },
  DeviceAllocation: { tag: 'DAN', letters: { clientName: 'A', deviceId: 'C' } },
  Product: { tag: 'PDT', letters: { id: 'A', designator: 'B' } },
  ProductAllocation: { tag: 'PAN', letters: { productId: 'A' } },
};

const MAX_DESIGNATOR_LENGTH = 32;

export function createIsoElement<Name extends keyof typeof ELEMENTS>(
  name: Name,
  values: Record<keyof (typeof ELEMENTS)[Name]['letters'], string | number | undefined>,
  children?: XmlElement[],
): XmlElement {
  const { tag, letters } = ELEMENTS[name];
  const entries = Object.entries(letters).map(([key, letter]) => [letter, values[key as keyof typeof values]]);
  return { name: tag, attributes: Object.fromEntries(entries), children };
}

/** Cuts name so that it fits in a designator together with suffix. */
export function formatDesignator(name: string, suffix = ''): string {
  const characters = [...name].slice(0, MAX_DESIGNATOR_LENGTH - suffix.length);
  return characters.join('').trimEnd() + suffix;
}

/** Numbers the names that are equal once cut, because farm software matches fields by name. */
export function formatUniqueDesignators(names: string[]): string[] {
  const designators = new Set<string>();
  for (const name of names) {
    let designator = formatDesignator(name);
    for (let copyNumber = 2; designators.has(designator); copyNumber += 1) {
      designator = formatDesignator(name, ` (${copyNumber})`);
    }
    designators.add(designator);
  }
  return [...designators];
}

/** The schema allows nine decimals and no exponent. */
export function formatCoordinate(degrees: number): string {
  return degrees.toFixed(9);
}
