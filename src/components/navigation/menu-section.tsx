import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

import type { MenuGroup } from './menu';

export function MenuSection({ group }: { group: MenuGroup }) {
  return (
    <Section title={group.title}>
      <RowGroup>
        {group.entries.map(({ path, ...rowProps }) => (
          <ItemRow key={path} {...rowProps} onPress={() => router.push(path)} />
        ))}
      </RowGroup>
    </Section>
  );
}
