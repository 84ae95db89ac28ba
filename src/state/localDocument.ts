import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { writeDocument } from './core/documents';
import { createAccountThunk } from './core/tasks';
import type { AppThunk, RootState } from './core/types';
import type { Outcome } from './outcome';

type DocumentUpdate<Value> = Value | ((current: Value) => Value);

type LocalDocument<Value> = {
  selectValue(state: RootState): Value;
  /** Changes the store synchronously, and resolves once the value is on disk. */
  updateValue(update: DocumentUpdate<Value>): AppThunk<Promise<Outcome>>;
};

/**
 * Declares a JSON value that is kept for each account on this device only, and is available as soon
 * as the account is signed in. A stored value that fails `schema` reads as `defaultValue`, so the
 * schema of a draft must accept unfinished input. Use null, not undefined, for "none".
 */
export function defineLocalDocument<Value>(
  name: string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
): LocalDocument<Value> {
  const storedSchema = v.pipe(v.string(), v.parseJson(), schema);

  const selectValue = createSelector(
    [(state: RootState) => state.documents[name]],
    (document): Value => {
      if (document && 'value' in document) {
        return document.value as Value;
      }
      const parsed = v.safeParse(storedSchema, document?.json);
      return parsed.success ? parsed.output : defaultValue;
    },
  );

  function updateValue(update: DocumentUpdate<Value>) {
    return createAccountThunk((scope) => {
      const value = update instanceof Function ? update(selectValue(scope.getState())) : update;
      return writeDocument(scope, name, value);
    });
  }

  return { selectValue, updateValue };
}
