import { LIST_NAMES, type ListName } from '@cartload/domain/entities/lists';
import { useLocalSearchParams } from 'expo-router';

/** The parameters of a route under /lists. listName is undefined for a mistyped link. */
export function useListRoute(): { listName: ListName | undefined; id: string | undefined } {
  const params = useLocalSearchParams<{ listName: string; id?: string }>();
  return { listName: LIST_NAMES.find((listName) => listName === params.listName), id: params.id };
}
