import mapValues from 'lodash/mapValues';

import type { ConnectApi, Endpoints } from '@/api/endpoints';
import {
  OFFLINE_FAILURE,
  RequestError,
  type RequestFailure,
  TIMEOUT_FAILURE,
} from '@/api/RequestError';

type EndpointName = keyof Endpoints;

/** Determines the outcome of one call. `sendRequest` delivers it to the server. */
export type Fault = (
  sendRequest: () => Promise<unknown>,
  endpoint: EndpointName,
) => Promise<unknown>;

/** The request never takes effect. `failRequest('forbidden')` answers 403. */
export function failRequest(code: RequestFailure['code']): Fault {
  const failure = [OFFLINE_FAILURE, TIMEOUT_FAILURE].find((known) => known.code === code);
  return () => Promise.reject(new RequestError(failure ?? { code, message: `Injected ${code}` }));
}

/** The request takes effect, but the caller times out. */
export const loseReply: Fault = async (sendRequest) => {
  await Promise.allSettled([sendRequest()]);
  throw new RequestError(TIMEOUT_FAILURE);
};

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function delayRequest(delayMs: number): Fault {
  return (sendRequest) => sleep(delayMs).then(sendRequest);
}

export function delayReply(delayMs: number): Fault {
  return (sendRequest) => sendRequest().finally(() => sleep(delayMs));
}

/** Wraps any implementation of the endpoints, to log calls and inject faults. */
export function createTestNetwork(connectServer: ConnectApi) {
  const faults = new Map<EndpointName | 'all', Fault | null>();
  const calls: EndpointName[] = [];

  const network = {
    isConnected: true,
    /** The endpoint of every call so far, failed ones included. */
    calls,
    /** Applies `fault` to later calls of `endpoint`; null removes it. */
    setFault(fault: Fault | null, endpoint: EndpointName | 'all' = 'all'): void {
      faults.set(endpoint, fault);
    },
    connectApi: (token: string | null): Endpoints =>
      mapValues(
        connectServer(token),
        (callEndpoint: (...args: unknown[]) => Promise<unknown>, endpoint: EndpointName) =>
          (...args: unknown[]) => {
            calls.push(endpoint);
            const fault = network.isConnected
              ? (faults.get(endpoint) ?? faults.get('all'))
              : failRequest('offline');
            return fault ? fault(() => callEndpoint(...args), endpoint) : callEndpoint(...args);
          },
      ) as unknown as Endpoints,
  };
  return network;
}
