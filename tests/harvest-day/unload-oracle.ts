// Without an outage, each unload of an episode needs exactly one weighed record. With one, the episode may have at most
// one record or prompt per unload, and their sum must lie between the revealed weight and the true weight.
import { groupBy, sortBy } from 'es-toolkit';

import {
  calculateRevealedLb,
  EPISODE_MARGIN_MS,
  listEpisodes,
  sumWeightsLb,
  type Episode,
  type GroundTruth,
  type Unload,
} from './ground-truth';

/** Graduation, drift and a 2° slope. */
const STABLE_TOLERANCE_LB = 200;
/** Bounce grows with the load, and load transfer at the hitch does not. */
const ESTIMATE_TOLERANCE = { minLb: 1500, fraction: 0.03 };

/** A record or an unanswered recovery prompt. `recovered` covers a prompt and the record that accepting it creates. */
export interface LoadEntry {
  kind: 'exact' | 'estimated' | 'recovered';
  timeMs: number;
  weightLb: number;
}

function getEstimateToleranceLb(trueLb: number): number {
  return Math.max(ESTIMATE_TOLERANCE.minLb, ESTIMATE_TOLERANCE.fraction * trueLb);
}

function isRecordOf(unload: Unload, { kind, weightLb }: LoadEntry): boolean {
  const toleranceLb = kind === 'exact' ? STABLE_TOLERANCE_LB : getEstimateToleranceLb(unload.weightLb);
  return kind !== 'recovered' && Math.abs(weightLb - unload.weightLb) <= toleranceLb;
}

function isAccountedFor({ unloads, hasOutage }: Episode, entries: LoadEntry[], revealedLb: number): boolean {
  if (!hasOutage) {
    return entries.length === unloads.length && unloads.every((unload, index) => isRecordOf(unload, entries[index]!));
  }
  const trueLb = sumWeightsLb(unloads);
  const enteredLb = sumWeightsLb(entries);
  const toleranceLb = getEstimateToleranceLb(trueLb);
  return entries.length <= unloads.length && enteredLb >= revealedLb - toleranceLb && enteredLb <= trueLb + toleranceLb;
}

function classifyEpisode({ unloads, hasOutage }: Episode, revealedLb: number) {
  if (!hasOutage) return 'uninterrupted';
  if (revealedLb === 0) return 'hidden';
  return revealedLb < sumWeightsLb(unloads) - STABLE_TOLERANCE_LB ? 'partlyRevealed' : 'fullyRevealed';
}

function formatEntry({ kind, weightLb, timeMs }: LoadEntry): string {
  return `${kind} ${weightLb} lb at ${Math.round(timeMs / 1000)} s`;
}

/** Returns one message per discrepancy, and how much of each unload the readings reveal. */
export function checkUnloads(truth: GroundTruth, allEntries: LoadEntry[]) {
  const episodes = listEpisodes(truth);
  // On rough ground the end of the flow, which is the time of a record, is an estimate too.
  const entriesByEpisodeIndex = groupBy(sortBy(allEntries, ['timeMs']), ({ timeMs }) =>
    episodes.findLastIndex(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs + EPISODE_MARGIN_MS),
  );
  const discrepancies = (entriesByEpisodeIndex[-1] ?? []).map((entry) => `No unload explains ${formatEntry(entry)}`);

  const visibilities = episodes.flatMap((episode, index) => {
    const entries = entriesByEpisodeIndex[index] ?? [];
    const revealedLb = calculateRevealedLb(episode, truth);
    const visibility = classifyEpisode(episode, revealedLb);
    if (!isAccountedFor(episode, entries, revealedLb)) {
      const trueWeights = episode.unloads.map(({ weightLb }) => Math.round(weightLb));
      discrepancies.push(
        `${Math.round(episode.startMs / 1000)}–${Math.round(episode.endMs / 1000)} s (${visibility}): ` +
          `unloaded [${trueWeights.join(', ')}] lb, revealed ${Math.round(revealedLb)} lb, ` +
          `found [${entries.map(formatEntry).join(', ')}]`,
      );
    }
    return episode.unloads.map(() => visibility);
  });
  return { discrepancies, visibilities };
}
