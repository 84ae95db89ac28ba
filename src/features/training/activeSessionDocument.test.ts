import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createActiveSession, tickSet } from '@/domain/training/activeSession';
import { selectMonthSessions } from '@/state/sessions';

import { buildContent, fetchCollection, PUSH_UP_ID } from '../../../test/stand-ins/records';
import { setUpMemberDevice } from '../../../test/stand-ins/signedInDevice';
import { activeSessionDocument, finishActiveSession } from './activeSessionDocument';

const START_TIME = Date.parse('2026-06-12T10:00:00Z');

function buildTickedSession(content = buildContent()) {
  const session = createActiveSession({ id: randomUUID(), ...content }, randomUUID(), START_TIME);
  return tickSet(session, 0, START_TIME);
}

async function setUpActiveSession() {
  const { device, member } = await setUpMemberDevice();
  const session = buildTickedSession();
  await device.runThunk(activeSessionDocument.updateValue(session));
  return { device, member, session };
}

it('clears the session in progress when its record is stored', async () => {
  const { device, session } = await setUpActiveSession();

  await device.runThunk(finishActiveSession(session));
  await device.restartApp();

  expect(device.select(activeSessionDocument.selectValue)).toBeNull();
  expect(device.select(selectMonthSessions, '2026-06')).toMatchObject([{ id: session.id }]);
});

it('keeps the session in progress when its record cannot be stored', async () => {
  const { device, session } = await setUpActiveSession();
  device.storage.quota = device.storage.measureSize();

  const outcome = await device.store.dispatch(finishActiveSession(session));
  await device.restartApp();

  expect(outcome).toMatchObject({ ok: false, failure: { code: 'storageFull' } });
  expect(device.select(activeSessionDocument.selectValue)).toEqual(session);
});

it('records one session when it is finished twice at once', async () => {
  const { device, member, session } = await setUpActiveSession();

  await Promise.all([
    device.runThunk(finishActiveSession(session)),
    device.runThunk(finishActiveSession(session)),
  ]);

  expect(await fetchCollection(member.api, 'sessions')).toHaveLength(1);
});

it('stores the largest workout in under 4 kB', async () => {
  const { device } = await setUpMemberDevice();
  const items = Array(10).fill({ exerciseId: PUSH_UP_ID, sets: 10, reps: 100 });
  const initialSize = device.storage.measureSize();

  await device.runThunk(
    activeSessionDocument.updateValue(buildTickedSession(buildContent({ items }))),
  );

  expect(device.storage.measureSize() - initialSize).toBeLessThan(4000);
});
