import { NotFoundView } from '@/components/ui/not-found-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { findById } from '@/db/repositories/catalog';
import { useLiveCarts } from '@/hooks/use-live-carts';

import { RemoteSettingsForm } from './remote-settings-form';

export function RemoteSettingsLoader({ cartId }: { cartId: string }) {
  const query = useLiveCarts();
  const cart = query.data && findById(query.data.carts, cartId);
  if (query.data && cart)
    return <RemoteSettingsForm cart={cart} serverClockOffsetMs={query.data.serverClockOffsetMs} />;
  return (
    <Screen title="Remote settings" isNarrow>
      <QueryView query={query} errorMessage="Remote settings need an internet connection.">
        {() => <NotFoundView icon="scale" title="Cart not found" />}
      </QueryView>
    </Screen>
  );
}
