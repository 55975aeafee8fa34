import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { CropBalance } from '@/db/repositories/balances';
import { useWeightTotalFormatter } from '@/hooks/use-weight-total-formatter';
import { selectCropWeights } from '@/lib/totals/balances';

const TERMS = [
  { key: 'unloadedLb', title: 'Loads', icon: 'arrow-down', tone: 'primary' },
  { key: 'transferredInLb', title: 'Transfers in', icon: 'arrow-bottom-left', tone: 'info' },
  { key: 'transferredOutLb', title: 'Transfers out', icon: 'arrow-top-right', tone: 'info' },
] as const;

interface BalanceStatementProps {
  destinationId: string;
  balances: CropBalance[];
}

/** The three sums that make up a destination's balance. */
export function BalanceStatement({ destinationId, balances }: BalanceStatementProps) {
  const formatTotal = useWeightTotalFormatter();
  return (
    <Section title="In and out" trailing={<Text variant="caption">All seasons</Text>}>
      <RowGroup>
        {TERMS.map(({ key, ...rowProps }) => {
          const { text, hint } = formatTotal(selectCropWeights(balances, destinationId, (balance) => balance[key]));
          return <ItemRow key={key} {...rowProps} value={text} caption={hint ?? undefined} />;
        })}
      </RowGroup>
    </Section>
  );
}
