import { expect, it } from 'vitest';

import { createMember, postWorkout, runConcurrently, startSharedServer } from './support/fixtures';

const server = await startSharedServer();

async function setUpSenderAndRecipient() {
  const [sender, recipient] = await Promise.all([createMember(server), createMember(server)]);
  const workout = await postWorkout(sender);
  const sendShare = (username = recipient.username) =>
    sender.sendRequest(`POST /workouts/${workout.id}/shares`, { username });
  return { sender, recipient, workout, sendShare };
}

it('delivers to a username typed with @, spaces and another case', async () => {
  const { sender, recipient, workout, sendShare } = await setUpSenderAndRecipient();
  await sendShare(` @${recipient.username.toUpperCase()} `);

  expect(await recipient.fetchAllItems('/shares')).toEqual([
    { workoutId: workout.id, fromUsername: sender.username, sentAt: expect.any(Number), workout },
  ]);
});

it('delivers simultaneous repeats once', async () => {
  const { recipient, sendShare } = await setUpSenderAndRecipient();
  await runConcurrently(3, () => sendShare());

  expect(await recipient.fetchAllItems('/shares')).toHaveLength(1);
});

it('names an unknown username', async () => {
  const { sendShare } = await setUpSenderAndRecipient();

  expect(await sendShare('nobody_here')).toMatchObject({
    status: 404,
    body: { fields: { username: 'No member is called nobody_here' } },
  });
});

it("refuses the sender's own username", async () => {
  const { sender, sendShare } = await setUpSenderAndRecipient();

  expect((await sendShare(sender.username)).status).toBe(400);
});

it('accepts simultaneous repeats of a dismissal', async () => {
  const { recipient, workout, sendShare } = await setUpSenderAndRecipient();
  await sendShare();
  await runConcurrently(3, () => recipient.fetchBody(`DELETE /shares/${workout.id}`));

  expect(await recipient.fetchAllItems('/shares')).toEqual([]);
});

it('discards the shares of a sender who is then blocked', async () => {
  const { sender, recipient, sendShare } = await setUpSenderAndRecipient();
  await sendShare();
  await recipient.fetchBody(`PUT /blocks/${sender.username}`);
  await recipient.fetchBody(`DELETE /blocks/${sender.username}`);

  expect(await recipient.fetchAllItems('/shares')).toEqual([]);
});

it('drops the share of a blocked sender without telling them', async () => {
  const { sender, recipient, sendShare } = await setUpSenderAndRecipient();
  await recipient.fetchBody(`PUT /blocks/${sender.username}`);
  const reply = await sendShare();
  await recipient.fetchBody(`DELETE /blocks/${sender.username}`);

  expect(reply.status).toBe(204);
  expect(await recipient.fetchAllItems('/shares')).toEqual([]);
});

it("hides a blocked member's workout that someone else sends", async () => {
  const { sender, recipient, workout } = await setUpSenderAndRecipient();
  const friend = await createMember(server);
  await recipient.fetchBody(`PUT /blocks/${sender.username}`);
  await friend.fetchBody(`POST /workouts/${workout.id}/shares`, { username: recipient.username });

  expect(await recipient.fetchAllItems('/shares')).toEqual([]);
});
