import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import type { HelpTopic } from './help-topics';

export function HelpSection({ title, topics }: { title: string; topics: HelpTopic[] }) {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(0);
  return (
    <Section title={title}>
      <RowGroup>
        {topics.map(({ question, answer }, index) => {
          const isExpanded = index === expandedIndex;
          return (
            <Touchable
              key={question}
              aria-expanded={isExpanded}
              onPress={() => setExpandedIndex(isExpanded ? null : index)}
            >
              <ItemRow title={question} trailing={!isExpanded && <Icon name="chevron-down" color="foregroundMuted" />}>
                {isExpanded && <Text color="foregroundMuted">{answer}</Text>}
              </ItemRow>
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}
