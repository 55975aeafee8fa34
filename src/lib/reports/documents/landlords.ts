import type { Field } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms, type FieldSeasonTerms } from '@cartload/domain/field-season';
import { sortBy } from 'es-toolkit';

import type { Catalog } from '@/db/repositories/catalog';
import { getNameKey, groupByName } from '@/lib/list-names';

export interface Lease extends FieldSeasonTerms {
  field: Field;
}

export interface Landlord {
  name: string;
  leases: Lease[];
}

/** Returns the landlords of seasonYear by name. Names that differ only in case or spacing are one landlord. */
export function listLandlords({ fields, fieldSeasons }: Catalog, seasonYear: number): Landlord[] {
  const allLeases = fields
    .map((field) => ({ field, ...getFieldSeasonTerms(field, fieldSeasons, seasonYear) }))
    .filter((lease) => lease.landlordName !== '');
  const landlords = groupByName(allLeases, (lease) => lease.landlordName).map((leases) => ({
    name: leases[0].landlordName,
    leases,
  }));
  return sortBy(landlords, [(landlord) => getNameKey(landlord.name)]);
}
