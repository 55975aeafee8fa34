import { router } from 'expo-router';

import { ItemRow } from '@/components/ui/item-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useCalibrationLog } from '@/hooks/use-calibration';

import { CalibrationRow } from './calibration-row';

const RECENT_RECORD_COUNT = 3;

export function RecentCalibrations() {
  const query = useCalibrationLog();
  return (
    <Section title="Calibration log">
      <QueryView query={query} isSection>
        {(records) => (
          <RowGroup>
            {records.slice(0, RECENT_RECORD_COUNT).map((record) => (
              <CalibrationRow key={record.id} record={record} />
            ))}
            {records.length > 0 ? (
              <ItemRow title="See the whole log" onPress={() => router.push('/calibration/log')} />
            ) : (
              <ItemRow
                icon="clipboard-text-clock"
                tone="neutral"
                title="Nothing logged yet"
                caption="Every calibration and check is kept here for crop insurance."
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
