import type { MuscleGroup } from '@/domain/tags';

import { BACK_SIDE, FRONT_SIDE, HEAD_PATH, type BodySide } from './bodyShapes';

function includesGroup(groups: readonly MuscleGroup[], group: MuscleGroup) {
  return groups.includes(group) || groups.includes('fullBody');
}

function appendMirrorImage(path: string) {
  return path + path.replace(/-?\d+(?=,)/g, (x) => String(-Number(x)));
}

function sumLitArea(side: BodySide, groups: readonly MuscleGroup[]) {
  return side.muscles
    .filter(({ group }) => groups.includes(group))
    .reduce((total, { area }) => total + area, 0);
}

/** The side on which `groups` cover more area. A tie, as with `fullBody`, goes to the front. */
export function selectBestSide(groups: readonly MuscleGroup[]): BodySide {
  return sumLitArea(BACK_SIDE, groups) > sumLitArea(FRONT_SIDE, groups) ? BACK_SIDE : FRONT_SIDE;
}

/** Merges a side's segments into one path per fill, so that it renders as three nodes. */
export function buildBodyLayers(
  side: BodySide,
  mainGroups: readonly MuscleGroup[],
  secondaryGroups: readonly MuscleGroup[],
) {
  const halves = { unlit: side.neutralPath, secondary: '', main: '' };
  for (const { group, path } of side.muscles) {
    if (includesGroup(mainGroups, group)) halves.main += path;
    else if (includesGroup(secondaryGroups, group)) halves.secondary += path;
    else halves.unlit += path;
  }
  return {
    unlit: HEAD_PATH + appendMirrorImage(halves.unlit),
    secondary: appendMirrorImage(halves.secondary),
    main: appendMirrorImage(halves.main),
  };
}
