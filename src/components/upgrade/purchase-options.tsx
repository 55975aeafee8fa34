import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';

/** Where to buy Pro, for a device without a store. */
export function PurchaseOptions() {
  const salesContact = useAccount()?.salesContact;
  return (
    <Section title="Get Pro or add licenses">
      <RowGroup>
        <ItemRow
          icon="tablet-cellphone"
          title="Buy in Cartload on an iPhone or iPad"
          caption="Sign in there with the same account. Pro then covers every device, this one included."
        />
        {salesContact ? (
          <ItemRow icon="storefront" tone="warning" title="Or buy from sales">
            <Text selectable>{salesContact}</Text>
          </ItemRow>
        ) : null}
      </RowGroup>
    </Section>
  );
}
