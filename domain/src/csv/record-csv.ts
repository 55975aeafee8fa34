// What the transaction and transfer files have in common.
import type { Crop } from '../entities/lists';
import { convertFromLb, type WeightUnit } from '../units';

interface NamedItem {
  id: string;
  name: string;
}

/** The items that records reference, archived ones included. */
export interface CsvLists {
  fields: NamedItem[];
  trucks: NamedItem[];
  destinations: NamedItem[];
  carts: NamedItem[];
  crops: Crop[];
}

/** A file is header followed by the result of formatRecords for each page of records. */
export interface RecordCsvFormatter<Row> {
  header: string;
  formatRecords(records: Row[]): string;
}

export function indexById<Item extends NamedItem>(items: Item[]): Map<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function roundCell(value: number | null): number | null {
  return value === null ? null : Math.round(value * 100) / 100;
}

/** Returns null for bushels without a crop. */
export function getWeightCell(weightLb: number, unit: WeightUnit, crop?: Crop): number | null {
  return roundCell(convertFromLb(weightLb, unit, crop?.testWeightLbPerBu ?? null));
}
