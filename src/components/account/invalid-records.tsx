import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useInvalidRecords } from '@/hooks/use-backup';
import { formatCount } from '@/lib/format-number';

import { InvalidRecordRow } from './invalid-record-row';

export function InvalidRecords({ recordCount }: { recordCount: number }) {
  const query = useInvalidRecords();
  return (
    <Section title="Not accepted" trailing={<Text variant="caption">{formatCount(recordCount, 'record')}</Text>}>
      <QueryView query={query} isSection>
        {(entityRecords) => (
          <RowGroup>
            {entityRecords.map((entityRecord) => (
              <InvalidRecordRow
                key={`${entityRecord.entityName}/${entityRecord.record.id}`}
                entityRecord={entityRecord}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <Text variant="caption">Open each one, check its values and save it again.</Text>
    </Section>
  );
}
