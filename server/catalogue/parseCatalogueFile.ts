import * as v from 'valibot';

import { type Exercise, ExerciseSchema } from '../../src/domain/exercises/exercise';

const InstructionLineSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Must not be empty'),
  v.excludes('\n', 'Must not contain a newline'),
);

const CatalogueEntrySchema = v.strictObject({
  ...ExerciseSchema.entries,
  instructions: v.pipe(
    v.strictObject({
      setup: InstructionLineSchema,
      movement: InstructionLineSchema,
      cue: InstructionLineSchema,
      mistake: InstructionLineSchema,
    }),
    v.transform(({ setup, movement, cue, mistake }) => [setup, movement, cue, mistake].join('\n')),
  ),
});

/** Validates the entries of `<muscleGroup>.json`. An error names the file, entry and field. */
export function parseCatalogueFile(
  muscleGroup: string,
  entries: readonly { name?: unknown }[],
): Exercise[] {
  const entrySchema = v.pipe(
    CatalogueEntrySchema,
    v.check(
      (exercise) => exercise.muscleGroups[0] === muscleGroup,
      `The first of muscleGroups must be "${muscleGroup}"`,
    ),
  );

  return entries.map((entry, index) => {
    const result = v.safeParse(entrySchema, entry);
    if (!result.success) {
      throw new Error(
        `Invalid entry ${JSON.stringify(entry.name)} at index ${index} of ${muscleGroup}.json:\n` +
          v.summarize(result.issues),
      );
    }
    return result.output;
  });
}
