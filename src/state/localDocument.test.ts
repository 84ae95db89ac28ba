import * as v from 'valibot';
import { expect, it } from 'vitest';

import { registerMember } from '../../test/stand-ins/records';
import { setUpMemberDevice } from '../../test/stand-ins/signedInDevice';
import { startTestProcess } from '../../test/stand-ins/startTestDevice';
import { signIn, signOut } from './auth';
import { defineLocalDocument } from './localDocument';

const tickedSets = defineLocalDocument('tickedSets', v.array(v.number()), []);

it('changes synchronously, and survives a restart', async () => {
  const { device } = await setUpMemberDevice();
  const writes = [1, 2, 3].map((index) =>
    device.store.dispatch(tickedSets.updateValue((sets) => [...sets, index])),
  );
  expect(device.select(tickedSets.selectValue)).toEqual([1, 2, 3]);
  await Promise.all(writes);
  await device.restartApp();
  expect(device.select(tickedSets.selectValue)).toEqual([1, 2, 3]);
});

it('belongs to one account, and waits for its next sign-in', async () => {
  const { server, device, member } = await setUpMemberDevice();
  await device.runThunk(tickedSets.updateValue([1]));
  await device.runThunk(signOut());
  await device.runThunk(signIn((await registerMember(server)).login));
  expect(device.select(tickedSets.selectValue)).toEqual([]);
  await device.runThunk(signOut());
  await device.runThunk(signIn(member.login));
  expect(device.select(tickedSets.selectValue)).toEqual([1]);
});

it('reads as the default when the stored value fails the schema', async () => {
  const { device } = await setUpMemberDevice();
  await device.runThunk(defineLocalDocument('tickedSets', v.string(), '').updateValue('text'));
  await device.restartApp();
  expect(device.select(tickedSets.selectValue)).toEqual([]);
});

it("takes another tab's value on foreground", async () => {
  const { device } = await setUpMemberDevice();
  await device.runThunk(tickedSets.updateValue([1]));
  const secondTab = await startTestProcess(device.services);
  await secondTab.runThunk(tickedSets.updateValue((sets) => [...sets, 2]));
  await device.enterForeground();
  expect(device.select(tickedSets.selectValue)).toEqual([1, 2]);
});

it('keeps the value in memory when the disk is full', async () => {
  const { device } = await setUpMemberDevice();
  await device.runThunk(tickedSets.updateValue([1]));
  device.storage.quota = 0;
  expect(await device.store.dispatch(tickedSets.updateValue([1, 2]))).toMatchObject({
    failure: { code: 'storageFull' },
  });
  await device.enterForeground();
  expect(device.select(tickedSets.selectValue)).toEqual([1, 2]);
});
