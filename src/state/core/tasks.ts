import * as v from 'valibot';

import { RequestError, type RequestFailure } from '@/api/RequestError';
import { collectFieldMessages, SIGNED_OUT_MESSAGE } from '@/domain/errors';

import { type ActionFailure, type Outcome, STORAGE_FULL_MESSAGE } from '../outcome';
import { StorageFullError } from '../storage/createDeviceStorage';
import { storageFullChanged } from './deviceSlice';
import type { AccountScope, AppThunk, DeviceScope } from './types';

export const SIGNED_OUT_FAILURE: RequestFailure = {
  code: 'unauthenticated',
  message: SIGNED_OUT_MESSAGE,
};

function handleError(device: DeviceScope, error: unknown): ActionFailure {
  if (error instanceof RequestError) {
    return error.failure;
  }
  if (error instanceof StorageFullError) {
    device.dispatch(storageFullChanged(true));
    return { code: 'storageFull', message: STORAGE_FULL_MESSAGE };
  }
  device.services.crashReporter.recordError(error);
  return { code: 'internal', message: 'Something went wrong. Try again.' };
}

/** Runs `task` and converts an error into a failure. Only unexpected errors are reported. */
export async function captureOutcome<Value>(
  device: DeviceScope,
  task: () => Promise<Value>,
): Promise<Outcome<Value>> {
  try {
    return { ok: true, value: await task() };
  } catch (error) {
    return { ok: false, failure: handleError(device, error) };
  }
}

export function createDeviceThunk<Value>(
  task: (device: DeviceScope) => Promise<Value>,
): AppThunk<Promise<Outcome<Value>>> {
  return (_dispatch, _getState, device) => captureOutcome(device, () => task(device));
}

/** Starts `task` synchronously in the scope of the signed-in account. */
export function createAccountThunk<Value>(task: (scope: AccountScope) => Promise<Value>) {
  return createDeviceThunk(({ account }) => {
    if (!account.current) {
      throw new RequestError(SIGNED_OUT_FAILURE);
    }
    return task(account.current);
  });
}

/** Returns the cleaned `input`, or throws the refusal that the server would give. */
export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown) {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    const fields = collectFieldMessages(result.issues);
    throw new RequestError({ code: 'invalidInput', message: result.issues[0].message, fields });
  }
  return result.output;
}
