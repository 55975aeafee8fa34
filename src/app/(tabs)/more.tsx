import { MENU_GROUPS } from '@/components/navigation/menu';
import { MenuSection } from '@/components/navigation/menu-section';
import { Screen } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { useServices } from '@/context/runtime-context';
import { useCatalog } from '@/hooks/use-catalog';

export default function MoreScreen() {
  const { clientType } = useServices();
  const sections = MENU_GROUPS.filter((group) => clientType === 'phone' || !group.isPhoneOnly).map((group) => (
    <MenuSection key={group.title} group={group} />
  ));
  const middleIndex = Math.floor(sections.length / 2);

  return (
    <Screen title="More" subtitle={useCatalog().farm.name}>
      <TwoColumns first={sections.slice(0, middleIndex)} second={sections.slice(middleIndex)} />
    </Screen>
  );
}
