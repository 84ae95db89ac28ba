import type { Endpoints } from '@/api/endpoints';
import { hasFailureCode } from '@/api/RequestError';

import { closeAccount } from './accountScope';
import { requestSettled } from './deviceSlice';
import type { AccountScope, DeviceScope } from './types';

export type ApiCall<Value> = (endpoints: Endpoints) => Promise<Value>;

async function trackReachability<Value>(scope: DeviceScope, request: Promise<Value>) {
  let hasReply = true;
  try {
    return await request;
  } catch (error) {
    hasReply = !hasFailureCode(error, 'offline', 'timeout');
    throw error;
  } finally {
    scope.dispatch(requestSettled({ hasReply }));
  }
}

export function callPublicApi<Value>(device: DeviceScope, call: ApiCall<Value>): Promise<Value> {
  return trackReachability(device, call(device.services.connectApi(null)));
}

/** Calls an endpoint with the account's token, and signs out if the server rejects the token. */
export async function callApi<Value>(scope: AccountScope, call: ApiCall<Value>): Promise<Value> {
  try {
    return await trackReachability(scope, call(scope.services.connectApi(scope.token)));
  } catch (error) {
    if (hasFailureCode(error, 'unauthenticated') && scope.account.current === scope) {
      await closeAccount(scope, 'expired');
    }
    throw error;
  }
}

/** Like `callApi`, but resolves to null on a 404: the record was deleted, so nothing is left to do. */
export async function callApiAllowingNotFound<Value>(
  scope: AccountScope,
  call: ApiCall<Value>,
): Promise<Value | null> {
  try {
    return await callApi(scope, call);
  } catch (error) {
    if (hasFailureCode(error, 'notFound')) {
      return null;
    }
    throw error;
  }
}
