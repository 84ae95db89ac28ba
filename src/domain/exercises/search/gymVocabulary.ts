import type { Equipment, MuscleGroup } from '../../tags';
import type { Exercise } from '../exercise';

// Every word in this file is lower-case and singular, as `splitIntoWords` returns it.

/** Shorthand, synonyms and habitual misspellings, with the catalogue's wording for each. */
export const SYNONYMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    abdominal: 'ab',
    abductor: 'abduction',
    adductor: 'adduction',
    alternate: 'alternating',
    armed: 'arm',
    banded: 'band',
    bb: 'barbell',
    bor: 'bent over row',
    bp: 'bench press',
    bss: 'bulgarian split squat',
    btn: 'behind neck',
    bw: 'bodyweight',
    calve: 'calf',
    cg: 'close grip',
    db: 'dumbbell',
    deltoid: 'delt',
    dl: 'deadlift',
    dumbell: 'dumbbell',
    flye: 'fly',
    gm: 'good morning',
    ham: 'hamstring',
    kb: 'kettlebell',
    laying: 'lying',
    legged: 'leg',
    leverage: 'machine',
    narrow: 'close',
    oh: 'overhead',
    ohp: 'overhead press',
    one: 'single',
    pause: 'paused',
    pressdown: 'pushdown',
    pronated: 'overhand',
    pulley: 'cable',
    rdl: 'romanian deadlift',
    sa: 'single arm',
    selectorised: 'machine',
    selectorized: 'machine',
    sitting: 'seated',
    sl: 'single leg',
    sldl: 'stiff leg deadlift',
    supinated: 'underhand',
    supine: 'lying',
    unilateral: 'single',
    wg: 'wide grip',
  }),
);

/** Grammar and training-log notes, which say nothing about which exercise is meant. */
export const STOP_WORDS: ReadonlySet<string> = new Set([
  ...'a and for in of on per the to with'.split(' '),
  ...'attachment exercise resistance'.split(' '),
  ...'day heavy light max min rep rir rpe sec set slow top'.split(' '),
]);

/** Words that lifters add to a name or leave out of it without meaning another movement. */
export const MINOR_TERMS: ReadonlySet<string> = new Set(
  'alternating arm bar bodyweight flat full grip kneeling lying seated standing'.split(' '),
);

/** Terms that find an exercise by its equipment, even where no name of it has them. */
export const EQUIPMENT_TERMS: Record<Equipment, string[]> = {
  none: ['bodyweight'],
  dumbbells: ['dumbbell'],
  barbell: ['barbell'],
  machines: ['machine'],
  cables: ['cable', 'machine'],
  kettlebell: ['kettlebell'],
  bands: ['band'],
  bench: ['bench'],
};

/** Terms that find an exercise by its main muscle group. The first is the group's name. */
export const MUSCLE_TERMS: Record<MuscleGroup, string[]> = {
  chest: ['chest', 'pec'],
  back: ['back', 'lat'],
  shoulders: ['shoulder', 'delt'],
  biceps: ['bicep', 'arm'],
  triceps: ['tricep', 'arm'],
  core: ['core', 'ab'],
  quads: ['quad', 'leg'],
  hamstrings: ['hamstring', 'leg'],
  glutes: ['glute', 'hip'],
  calves: ['calf'],
  fullBody: ['full', 'body'],
};

/** Terms for muscles and kinds of training that have no muscle group of their own. */
export const PATTERN_TERMS: Partial<Record<Exercise['pattern'], string[]>> = {
  conditioning: ['cardio', 'conditioning'],
  olympicLift: ['olympic'],
  shrug: ['trap'],
  trunkLateral: ['oblique'],
  trunkRotation: ['oblique'],
  wristCurl: ['forearm'],
};
