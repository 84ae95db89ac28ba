import { createContext, useMemo, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { shallowEqual, useStore } from 'react-redux';

import { parseDraft } from '@/domain/builder/draft';
import { type FieldMessages, NAME_TAKEN_MESSAGE } from '@/domain/errors';
import { useRequiredContext } from '@/services/useRequiredContext';
import { selectUser } from '@/state/auth';
import { selectExercisesById } from '@/state/catalogue';
import { useAppSelector } from '@/state/hooks';
import type { RootState } from '@/state/store';
import { selectIsNameTaken } from '@/state/workouts';

import { selectDraft } from './draftDocument';

type FieldStates = { errors: FieldMessages; viewsByPath: Map<string, View | null> };

export const FieldStatesContext = createContext<FieldStates | null>(null);

/** Returns the error at the dot path `path`, and the ref of the view to scroll to for it. */
export function useFieldState(path: string) {
  const { errors, viewsByPath } = useRequiredContext(FieldStatesContext, 'FieldStatesContext');
  return {
    error: errors[path],
    registerView: (view: View | null) => void viewsByPath.set(path, view),
  };
}

function selectValidation(state: RootState): ReturnType<typeof parseDraft> {
  const draft = selectDraft(state);
  const result = parseDraft(draft, selectExercisesById(state), selectUser(state)?.isPublic);
  return selectIsNameTaken(state, draft.name, draft.original?.workoutId)
    ? { content: null, errors: { ...result.errors, name: NAME_TAKEN_MESSAGE } }
    : result;
}

function measureTop(view: View): Promise<number> {
  return new Promise((resolve) => view.measureInWindow((_left, top) => resolve(top)));
}

/** Errors appear at the first blocked save, and from then on follow the draft. */
export function useDraftValidation() {
  const store = useStore<RootState>();
  const scrollViewRef = useRef<Pick<ScrollView, 'scrollTo'>>(null);
  const formRef = useRef<View>(null);
  const [viewsByPath] = useState<FieldStates['viewsByPath']>(() => new Map());
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = useAppSelector(
    (state) => (showsErrors ? selectValidation(state).errors : {}),
    shallowEqual,
  );
  const fieldStates = useMemo(() => ({ errors, viewsByPath }), [errors, viewsByPath]);

  async function scrollToTopmost(paths: string[]) {
    // An error at `items.2.reps` scrolls to the whole row, `items.2`.
    const views = paths.flatMap((path) => viewsByPath.get(path.split('.', 2).join('.')) ?? []);
    if (formRef.current && views.length > 0) {
      const [formTop, fieldTops] = await Promise.all([
        measureTop(formRef.current),
        Promise.all(views.map(measureTop)),
      ]);
      scrollViewRef.current?.scrollTo({ y: Math.min(...fieldTops) - formTop });
    }
  }

  /** Returns the draft's content, or null after revealing its errors. */
  function validateDraft() {
    const result = selectValidation(store.getState());
    setShowsErrors(result.content === null);
    void scrollToTopmost(Object.keys(result.errors));
    return result.content;
  }

  return { scrollViewRef, formRef, fieldStates, validateDraft };
}
