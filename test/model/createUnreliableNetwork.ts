import { failRequest, type Fault, loseReply } from '../stand-ins/createTestNetwork';
import { drainMicrotasks } from '../stand-ins/startTestDevice';
import type { Random } from './createRandom';

/** Loses, fails and delays calls at random. `onReply` sees every reply, lost ones included. */
export function createUnreliableNetwork(random: Random, onReply: (reply: unknown) => void) {
  const requestsInFlight = new Set<Promise<unknown>>();
  const deferredReplies: (() => void)[] = [];
  let isReliable = true;

  const deliverRequest: Fault = (sendRequest) => sendRequest();
  const deferReply: Fault = (sendRequest) =>
    sendRequest().finally(() => new Promise<void>((resolve) => deferredReplies.push(resolve)));
  const faults = [
    ...Array<Fault>(9).fill(deliverRequest),
    ...Array<Fault>(3).fill(deferReply),
    ...Array<Fault>(3).fill(loseReply),
    ...(['offline', 'timeout', 'internal', 'unavailable', 'rateLimited'] as const).map(failRequest),
  ];

  const injectFault: Fault = (sendRequest, endpoint) => {
    async function sendTrackedRequest() {
      const request = sendRequest();
      requestsInFlight.add(request);
      const reply = await request.finally(() => requestsInFlight.delete(request));
      onReply(reply);
      return reply;
    }
    const fault = isReliable ? undefined : random.pickItem(faults);
    return (fault ?? deliverRequest)(sendTrackedRequest, endpoint);
  };

  return {
    injectFault,
    releaseOneReply: () =>
      deferredReplies.splice(random.pickInteger(deferredReplies.length), 1)[0]?.(),
    setReliable(value: boolean): void {
      isReliable = value;
      deferredReplies.splice(0).forEach((releaseReply) => releaseReply());
    },
    async waitUntilIdle(): Promise<void> {
      do {
        await Promise.allSettled(requestsInFlight);
        await drainMicrotasks();
      } while (requestsInFlight.size > 0);
    },
  };
}

export type UnreliableNetwork = ReturnType<typeof createUnreliableNetwork>;
