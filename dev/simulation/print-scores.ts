// Prints the table of simulated results in docs/unload-detection.md.
import { mapValues, range, round } from 'es-toolkit';

import { runDetection, scoreRuns } from './detection-score';
import { SCENARIO_NAMES, simulateScenario } from './scenarios';

/** Choose the detector's constants on other seeds, so that these remain a held-out set. */
const SEEDS = range(50_000, 50_100);

const runsByScenario = Object.fromEntries(
  SCENARIO_NAMES.map((name) => [name, SEEDS.map((seed) => runDetection(simulateScenario(name, seed)))]),
);
const runsByRow = { ...runsByScenario, total: Object.values(runsByScenario).flat() };

console.table(mapValues(runsByRow, (runs) => mapValues(scoreRuns(runs), (value) => round(value, 2))));
