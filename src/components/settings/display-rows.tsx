import { UNIT_OPTIONS } from '@/components/pickers/unit-picker';
import { RowGroup } from '@/components/ui/row-group';
import { usePreference } from '@/hooks/use-preferences';

import { ChoiceRow } from './choice-row';
import { SeasonStartRow } from './season-start-row';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function DisplayRows() {
  const [unit, setUnit] = usePreference('unit');
  const [theme, setTheme] = usePreference('theme');
  return (
    <RowGroup>
      <ChoiceRow label="Weight unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <ChoiceRow label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      <SeasonStartRow />
    </RowGroup>
  );
}
