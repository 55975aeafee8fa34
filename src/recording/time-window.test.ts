import { range } from 'es-toolkit';

import { createTimeWindow } from './time-window';

test('stays bounded over a day of entries', () => {
  const window = createTimeWindow(600_000);
  for (const second of range(86_400)) window.add({ timeMs: second * 1000 });
  expect(window.entries.length).toBeGreaterThan(600);
  expect(window.entries.length).toBeLessThan(670);
});

test('stays ordered when the clock is set back', () => {
  const window = createTimeWindow(600_000);
  for (const timeMs of [1000, 2000, 3000, 1500]) window.add({ timeMs });
  expect(window.entries).toEqual([{ timeMs: 1000 }, { timeMs: 1500 }]);
});
