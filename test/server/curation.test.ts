import { describe, expect, it } from 'vitest';

import type { ReportedWorkout } from '@/domain/responses';
import type { Workout } from '@/domain/workouts/workout';

import { drawImage } from '../support/images';
import {
  buildEdit,
  createMember,
  fetchWorkout,
  fetchWorkoutIds,
  type Member,
  postPhoto,
  postWorkout,
  runConcurrently,
  startSharedServer,
} from './support/fixtures';

const server = await startSharedServer();
const trainer = await createMember(server, { isTrainer: true });
const owner = await createMember(server);
const otherJpeg = await drawImage({ background: 'red' }).jpeg().toBuffer();

it('makes a workout a candidate at its 25th save', async () => {
  const { id } = await postWorkout(owner);
  await runConcurrently(24, async () => (await createMember(server)).fetchBody(`PUT /saves/${id}`));
  expect(await fetchWorkoutIds(trainer, '/workouts/candidates')).toEqual([]);

  await trainer.fetchBody(`PUT /saves/${id}`);

  expect(await fetchWorkoutIds(trainer, '/workouts/candidates')).toEqual([id]);
});

describe('a featured workout', () => {
  type Change = (author: Member, workout: Workout) => Promise<unknown>;

  const CONTENT_CHANGES: Record<string, Change> = {
    'edits its content': (author, workout) =>
      author.fetchBody(
        `PUT /workouts/${workout.id}`,
        buildEdit(workout, { description: 'Edited' }),
      ),
    'replaces its photo': (author, { id }) => postPhoto(author, id, otherJpeg),
    'removes its photo': (author, { id }) => author.fetchBody(`DELETE /workouts/${id}/photo`),
  };
  const OTHER_CHANGES: Record<string, Change> = {
    'changes only its visibility': (author, workout) =>
      author.fetchBody(
        `PUT /workouts/${workout.id}`,
        buildEdit(workout, { visibility: 'private' }),
      ),
    'saves it unchanged': (author, workout) =>
      author.fetchBody(`PUT /workouts/${workout.id}`, buildEdit(workout)),
    'uploads the same photo again': (author, { id }) => postPhoto(author, id),
  };

  async function isFeaturedAfter(applyChange: Change, author: Member): Promise<boolean> {
    const workout = await postWorkout(author);
    await postPhoto(author, workout.id);
    await trainer.fetchBody(`PUT /workouts/${workout.id}/featured`, { featured: true });
    await applyChange(author, workout);
    return (await fetchWorkout(author, workout.id)).featured;
  }

  it.each(Object.entries(CONTENT_CHANGES))('is unfeatured when a member %s', async (_, change) => {
    expect(await isFeaturedAfter(change, owner)).toBe(false);
  });

  it.each(Object.entries(CONTENT_CHANGES))(
    'stays featured when a trainer %s',
    async (_, change) => {
      expect(await isFeaturedAfter(change, trainer)).toBe(true);
    },
  );

  it.each(Object.entries(OTHER_CHANGES))('stays featured when a member %s', async (_, change) => {
    expect(await isFeaturedAfter(change, owner)).toBe(true);
  });

  it('is unfeatured by a trainer', async () => {
    const unfeatureWorkout: Change = (_, { id }) =>
      trainer.fetchBody(`PUT /workouts/${id}/featured`, { featured: false });

    expect(await isFeaturedAfter(unfeatureWorkout, owner)).toBe(false);
  });
});

describe('a reported workout', () => {
  async function createReport() {
    const reporter = await createMember(server);
    const workout = await postWorkout(owner);
    await reporter.fetchBody(`POST /workouts/${workout.id}/reports`, { reason: 'spam' });
    return { reporter, workout, id: workout.id };
  }

  async function findQueueEntry(id: string) {
    const entries = await trainer.fetchAllItems<ReportedWorkout>('/workouts/reported');
    return entries.find((entry) => entry.workout.id === id);
  }

  it('counts each reporter once', async () => {
    const { reporter, id } = await createReport();
    await reporter.fetchBody(`POST /workouts/${id}/reports`, { reason: 'spam' });
    await trainer.fetchBody(`POST /workouts/${id}/reports`, { reason: 'unsafe' });

    expect(await findQueueEntry(id)).toMatchObject({ reportCount: 2, reasons: ['spam', 'unsafe'] });
  });

  it('is found beyond the first page of the queue', async () => {
    const { id } = await createReport();
    await runConcurrently(21, createReport);

    expect(await findQueueEntry(id)).toMatchObject({ reportCount: 1 });
  });

  it('leaves the queue when its reports are dismissed', async () => {
    const { id } = await createReport();
    await trainer.fetchBody(`DELETE /workouts/${id}/reports`);

    expect(await findQueueEntry(id)).toBeUndefined();
  });

  it('stays in the queue while hidden, with its reports closed', async () => {
    const { id } = await createReport();
    await trainer.fetchBody(`PUT /workouts/${id}/hidden`, { reason: 'unsafe' });

    expect(await findQueueEntry(id)).toMatchObject({
      reportCount: 0,
      reasons: [],
      workout: { hiddenReason: 'unsafe' },
    });
  });

  it('tells only its owner and trainers why it is hidden', async () => {
    const { reporter, id } = await createReport();
    await owner.fetchBody(`POST /workouts/${id}/shares`, { username: reporter.username });
    await trainer.fetchBody(`PUT /workouts/${id}/hidden`, { reason: 'unsafe' });

    expect((await fetchWorkout(owner, id)).hiddenReason).toBe('unsafe');
    expect((await fetchWorkout(trainer, id)).hiddenReason).toBe('unsafe');
    expect((await fetchWorkout(reporter, id)).hiddenReason).toBeNull();
    expect(await reporter.fetchAllItems('/shares')).toMatchObject([
      { workout: { hiddenReason: null } },
    ]);
  });

  it('stays hidden when its owner edits it', async () => {
    const { workout, id } = await createReport();
    await trainer.fetchBody(`PUT /workouts/${id}/hidden`, { reason: 'unsafe' });
    const edit = buildEdit(workout, { description: 'Edited', hiddenReason: null });

    expect(await owner.fetchBody(`PUT /workouts/${id}`, edit)).toMatchObject({
      isPublic: false,
      hiddenReason: 'unsafe',
    });
  });

  it('is public again when a trainer restores it', async () => {
    const { id } = await createReport();
    await trainer.fetchBody(`PUT /workouts/${id}/hidden`, { reason: 'unsafe' });

    expect(await trainer.fetchBody(`PUT /workouts/${id}/hidden`, { reason: null })).toMatchObject({
      isPublic: true,
    });
  });
});
