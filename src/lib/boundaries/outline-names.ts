import { uniq } from 'es-toolkit';

import { getNameKey, groupByName } from '../list-names';
import type { Outline } from './boundary-file';

// Properties derived from the others. The preview shows their keys.
const FARM_AND_FIELD = 'Farm and field';
const FSA_NUMBERS = 'FSA numbers';
const FILE_NAME = 'File name';

const FIELD_KEYS = ['fieldname', 'fldname', 'fldnm', 'field', 'paddockname', 'paddock', 'name'];
const FARM_KEYS = ['farmname', 'farm'];
/** File and directory names that say nothing about a field. */
const GENERIC_FILE_NAME_PATTERN = /^(doc|fields?|boundary|boundaries)$/i;
/** Leaves room for a number within the length limit of a name. */
const MAX_FILE_NAME_LENGTH = 55;

/** Returns the outline's key that matches the earliest of candidates, ignoring case and punctuation. */
function findKey({ properties }: Outline, candidates: string[]): string | undefined {
  const keys = Object.keys(properties);
  return candidates.flatMap((candidate) =>
    keys.filter((key) => key.toLowerCase().replace(/[\W_]/g, '') === candidate),
  )[0];
}

function findValue(outline: Outline, candidates: string[]): string | undefined {
  const key = findKey(outline, candidates);
  return key && outline.properties[key];
}

function getFileName({ path }: Outline): string {
  const stems = path.split(/[/\\]/).map((segment) => segment.replace(/\.[a-z]+$/i, '').trim());
  const stem = stems.findLast((candidate) => candidate !== '' && !GENERIC_FILE_NAME_PATTERN.test(candidate));
  return stem?.slice(0, MAX_FILE_NAME_LENGTH).trim() ?? 'Field';
}

function getCombinedNames(outline: Outline): Record<string, string> {
  const farm = findValue(outline, FARM_KEYS);
  const field = findValue(outline, FIELD_KEYS);
  const farmNumber = findValue(outline, ['farmnbr', 'farmnumber']);
  const tractNumber = findValue(outline, ['tractnbr', 'tractnumber']);
  const cluNumber = findValue(outline, ['clunbr', 'clunumber']);
  const farmPrefix = farmNumber ? `Farm ${farmNumber} ` : '';
  return {
    ...(farm && field && { [FARM_AND_FIELD]: `${farm} ${field}` }),
    ...(tractNumber && cluNumber && { [FSA_NUMBERS]: `${farmPrefix}Tract ${tractNumber} Field ${cluNumber}` }),
  };
}

/** Adds the derived name properties. Outlines that share a file name are numbered, so each has a name of its own. */
export function addNameProperties(outlines: Outline[]): Outline[] {
  return groupByName(outlines, getFileName).flatMap((group) =>
    group.map((outline, index) => {
      const fileName = group.length === 1 ? getFileName(outline) : `${getFileName(outline)} ${index + 1}`;
      return { ...outline, properties: { ...outline.properties, ...getCombinedNames(outline), [FILE_NAME]: fileName } };
    }),
  );
}

function getDefaultProperty(outline: Outline): string {
  return findKey(outline, FIELD_KEYS) ?? (FSA_NUMBERS in outline.properties ? FSA_NUMBERS : FILE_NAME);
}

/** An outline without a value for nameProperty takes the best name that it has. */
export function getOutlineName(outline: Outline, nameProperty: string): string {
  return outline.properties[nameProperty] ?? outline.properties[getDefaultProperty(outline)] ?? '';
}

function countNames(outlines: Outline[], nameProperty: string): number {
  return new Set(outlines.map((outline) => getNameKey(getOutlineName(outline, nameProperty)))).size;
}

/** Returns the property that most likely names the fields. It includes the farm when two farms share a field name. */
export function guessNameProperty(outlines: Outline[]): string {
  const nameProperty = outlines.map(getDefaultProperty).find((property) => property !== FILE_NAME) ?? FILE_NAME;
  return countNames(outlines, FARM_AND_FIELD) > countNames(outlines, nameProperty) ? FARM_AND_FIELD : nameProperty;
}

/** Returns every property with its first few values, the most likely name first. */
export function listNameProperties(outlines: Outline[]): { property: string; examples: string[] }[] {
  const properties = uniq([
    guessNameProperty(outlines),
    ...outlines.flatMap((outline) => Object.keys(outline.properties)),
  ]);
  return properties.map((property) => ({
    property,
    examples: uniq(outlines.flatMap((outline) => outline.properties[property] ?? [])).slice(0, 3),
  }));
}
