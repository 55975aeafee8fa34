import { router } from 'expo-router';

import { EmptyView } from '@/components/ui/empty-view';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/context/runtime-context';
import { useCatalog } from '@/hooks/use-catalog';
import { useMassUnit } from '@/hooks/use-preferences';
import { formatNumber } from '@/lib/format-number';
import { joinCaption } from '@/lib/format-text';
import { buildLandlordStatement } from '@/lib/reports/documents/landlord-statement';
import { listLandlords, type Lease } from '@/lib/reports/documents/landlords';

import { ExportRow } from './export-row';

function formatLease({ field, landlordSharePct }: Lease): string {
  return `${field.name} (${landlordSharePct === null ? 'no share' : `${formatNumber(landlordSharePct, 2)}%`})`;
}

export function LandlordRows({ seasonYear }: { seasonYear: number }) {
  const { farmData } = useRuntime();
  const unit = useMassUnit();
  const landlords = listLandlords(useCatalog(), seasonYear);

  if (landlords.length === 0) {
    return (
      <EmptyView
        icon="handshake-outline"
        title="No landlords this season"
        message="Enter the landlord and share on each rented field."
        action={{ label: 'Open fields', onPress: () => router.push('/lists/fields') }}
      />
    );
  }

  return (
    <>
      <Text color="foregroundMuted">Each statement is a PDF that shows only that landlord’s fields.</Text>
      <RowGroup>
        {landlords.map((landlord) => (
          <ExportRow
            key={landlord.name}
            title={landlord.name}
            caption={joinCaption(...landlord.leases.map(formatLease))}
            icon="account-outline"
            buildExport={() => buildLandlordStatement(farmData, landlord, seasonYear, unit)}
          />
        ))}
      </RowGroup>
    </>
  );
}
