import { formatCount } from '../text';
import type { Workout } from './workout';

/** The save count from which a public workout is a candidate for featuring. */
export const MIN_CANDIDATE_SAVE_COUNT = 25;

/** Returns for example "12 saves · 3 completions", or "12 saves" before the first completion. */
export function formatPopularity(counts: Pick<Workout, 'saveCount' | 'completeCount'>): string {
  const saves = formatCount(counts.saveCount, 'save');
  return counts.completeCount > 0
    ? `${saves} · ${formatCount(counts.completeCount, 'completion')}`
    : saves;
}
