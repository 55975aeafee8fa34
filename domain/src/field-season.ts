import type { Field, FieldSeason } from './entities/lists';

export type FieldSeasonTerms = Pick<
  FieldSeason,
  'cropId' | 'acres' | 'landlordName' | 'landlordSharePct' | 'insuranceUnit'
>;

export const EMPTY_FIELD_SEASON_TERMS: FieldSeasonTerms = {
  cropId: null,
  acres: null,
  landlordName: '',
  landlordSharePct: null,
  insuranceUnit: '',
};

/**
 * Returns the terms of field in seasonYear. Without a record for that year, all terms but cropId carry forward from
 * the latest earlier season. Before the first record, only the field's own acres are known.
 */
export function getFieldSeasonTerms(field: Field, fieldSeasons: FieldSeason[], seasonYear: number): FieldSeasonTerms {
  const [latest] = fieldSeasons
    .filter((season) => season.fieldId === field.id && season.seasonYear <= seasonYear)
    .sort((left, right) => right.seasonYear - left.seasonYear);
  if (!latest) return { ...EMPTY_FIELD_SEASON_TERMS, acres: field.acres };

  const { acres, landlordName, landlordSharePct, insuranceUnit } = latest;
  const cropId = latest.seasonYear === seasonYear ? latest.cropId : null;
  return { cropId, acres, landlordName, landlordSharePct, insuranceUnit };
}
