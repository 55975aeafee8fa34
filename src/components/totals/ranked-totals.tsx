import type { ListName } from '@cartload/domain/entities/lists';
import { getFieldSeasonTerms } from '@cartload/domain/field-season';

import { RowGroup } from '@/components/ui/row-group';
import { findById } from '@/db/repositories/catalog';
import { useCatalog } from '@/hooks/use-catalog';
import type { ItemTotal } from '@/lib/totals/totals';

import { TotalRow } from './total-row';

interface RankedTotalsProps {
  listName: ListName;
  itemTotals: ItemTotal[];
  /** Set only when itemTotals cover this whole season. Fields then show their yield. */
  seasonYear?: number;
  onSelect?(itemId: string | null): void;
}

export function RankedTotals({ listName, itemTotals, seasonYear, onSelect }: RankedTotalsProps) {
  const { fields, fieldSeasons } = useCatalog();
  const maxWeightLb = Math.max(...itemTotals.map((total) => total.weightLb));

  function getAcres(itemId: string | null): number | null {
    const field = listName === 'fields' ? findById(fields, itemId) : null;
    return field && seasonYear !== undefined ? getFieldSeasonTerms(field, fieldSeasons, seasonYear).acres : null;
  }

  return (
    <RowGroup>
      {itemTotals.map((total) => (
        <TotalRow
          key={total.itemId}
          listName={listName}
          total={total}
          maxWeightLb={maxWeightLb}
          acres={getAcres(total.itemId)}
          onPress={onSelect && (() => onSelect(total.itemId))}
        />
      ))}
    </RowGroup>
  );
}
