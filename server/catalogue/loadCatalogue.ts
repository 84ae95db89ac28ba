import type { Exercise } from '../../src/domain/exercises/exercise';
import type { MuscleGroup } from '../../src/domain/tags';
import back from './back.json';
import biceps from './biceps.json';
import calves from './calves.json';
import chest from './chest.json';
import core from './core.json';
import fullBody from './fullBody.json';
import glutes from './glutes.json';
import hamstrings from './hamstrings.json';
import { parseCatalogueFile } from './parseCatalogueFile';
import quads from './quads.json';
import shoulders from './shoulders.json';
import triceps from './triceps.json';

const ENTRIES_BY_MUSCLE_GROUP: Record<MuscleGroup, { name?: unknown }[]> = {
  chest,
  back,
  shoulders,
  biceps,
  triceps,
  core,
  quads,
  hamstrings,
  glutes,
  calves,
  fullBody,
};

/** Returns every exercise in the catalogue files; throws on the first invalid entry. */
export function loadCatalogue(): Exercise[] {
  return Object.entries(ENTRIES_BY_MUSCLE_GROUP).flatMap(([muscleGroup, entries]) =>
    parseCatalogueFile(muscleGroup, entries),
  );
}
