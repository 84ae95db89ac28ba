import { documentsChanged } from './documentsSlice';
import type { AccountScope } from './types';

/** Loads the documents that this scope has not seen: all at first, later those of another tab. */
export async function loadDocuments(scope: AccountScope): Promise<void> {
  const { documentPrefix } = scope.keys;
  const documentsBefore = scope.getState().documents;
  const items = await scope.storage.readItems(await scope.storage.listKeys(documentPrefix));
  for (const [key, json] of items) {
    const name = key.slice(documentPrefix.length);
    const wasUpdatedDuringRead = scope.getState().documents[name] !== documentsBefore[name];
    if (json !== null && json !== scope.storedDocuments.get(name) && !wasUpdatedDuringRead) {
      scope.storedDocuments.set(name, json);
      scope.dispatch(documentsChanged({ [name]: { json } }));
    }
  }
}

/** Updates the store synchronously, then storage. */
export async function writeDocument(scope: AccountScope, name: string, value: unknown) {
  const json = JSON.stringify(value);
  scope.dispatch(documentsChanged({ [name]: { value } }));
  await scope.storage.writeItem(scope.keys.documentPrefix + name, json);
  scope.storedDocuments.set(name, json);
}
