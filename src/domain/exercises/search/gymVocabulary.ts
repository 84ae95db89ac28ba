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
    anterior: 'front',
    armed: 'arm',
    backward: 'reverse',
    banded: 'band',
    bb: 'barbell',
    bor: 'bent over row',
    bp: 'bench press',
    bss: 'bulgarian split squat',
    btn: 'behind neck',
    bw: 'bodyweight',
    calve: 'calf',
    cg: 'close grip',
    cybex: 'machine',
    db: 'dumbbell',
    declined: 'decline',
    deltoid: 'delt',
    dl: 'deadlift',
    dumbell: 'dumbbell',
    eccentric: 'negative',
    flye: 'fly',
    gm: 'good morning',
    ham: 'hamstring',
    hand: 'arm',
    handed: 'arm',
    inclined: 'incline',
    kb: 'kettlebell',
    laying: 'lying',
    legged: 'leg',
    leverage: 'machine',
    med: 'medicine',
    narrow: 'close',
    oh: 'overhead',
    ohp: 'overhead press',
    one: 'single',
    pause: 'paused',
    pectoral: 'chest',
    physioball: 'stability ball',
    posterior: 'rear',
    pressdown: 'pushdown',
    pronated: 'overhand',
    pulley: 'cable',
    quadricep: 'quad',
    rdl: 'romanian deadlift',
    ring: 'suspension',
    sa: 'single arm',
    selectorised: 'machine',
    selectorized: 'machine',
    sideway: 'side',
    sitting: 'seated',
    sl: 'single leg',
    sldl: 'stiff leg deadlift',
    supinated: 'underhand',
    supine: 'lying',
    suspended: 'suspension',
    swiss: 'stability',
    technogym: 'machine',
    trx: 'suspension',
    unilateral: 'single',
    wg: 'wide grip',
  }),
);

/** Grammar and training-log notes, which say nothing about which exercise is meant. */
export const STOP_WORDS: ReadonlySet<string> = new Set([
  ...'a and for in of on per the to with'.split(' '),
  ...'attachment exercise outdoor resistance road'.split(' '),
  ...'day heavy light max min rep rir rpe sec set slow top'.split(' '),
]);

/** Words that lifters add to a name or leave out of it without meaning another movement. */
export const MINOR_TERMS: ReadonlySet<string> = new Set(
  'alternating arm bar bodyweight flat full grip kneeling lying seated standing'.split(' '),
);

/** Words that select another movement or grip: a reverse fly is not a fly. */
export const MAJOR_TERMS = [
  ...'calf front lateral overhead rear reverse tricep wrist'.split(' '),
  ...'close neutral underhand wide'.split(' '),
];

/** Words that say how a movement is loaded, not which movement it is. */
export const LOAD_TERMS: ReadonlySet<string> = new Set([
  ...'band barbell bodyweight cable dumbbell kettlebell machine'.split(' '),
  ...'assisted ez plate smith suspension weighted'.split(' '),
]);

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

/** Terms of `MUSCLE_TERMS` that, like a group's name, ask for the whole group when used alone. */
export const BODY_REGION_TERMS: ReadonlySet<string> = new Set(['ab', 'arm', 'leg']);

/** Terms for muscles and kinds of training that have no muscle group of their own. */
export const PATTERN_TERMS: Partial<Record<Exercise['pattern'], string[]>> = {
  conditioning: ['cardio', 'conditioning'],
  olympicLift: ['olympic'],
  shoulderRotation: ['rotator', 'cuff'],
  shrug: ['trap'],
  trunkLateral: ['oblique'],
  trunkRotation: ['oblique'],
  wristCurl: ['forearm'],
};
