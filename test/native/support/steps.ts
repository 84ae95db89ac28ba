import { expect, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

import type { SignInInput } from '@/domain/accounts/account';

/** Longer than the double-tap guard, a sheet's animation and the refetch debounce. */
const SETTLE_DURATION_MS = 400;

type RenderedTree = ReturnType<typeof screen.toJSON>;

/** A browser displays a string outside Text, and the test renderer accepts it, but a phone does not. */
function listStringsOutsideText(tree: RenderedTree | string): string[] {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') {
      return node;
    }
    return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
  });
}

/** Runs `action`, then the renders, promises and short timers that follow from it. */
export async function runAndSettle(action?: () => unknown): Promise<void> {
  await act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  });
  // React commits when `act` ends, and the effects of that commit start timers of their own.
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

export function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export function fillInput(label: string, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(input, text));
}

export function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

export async function submitSignIn({ email, password }: SignInInput): Promise<void> {
  await fillInput('E-mail', email);
  await fillInput('Password', password);
  await pressControl('Sign in');
}
