import { act, screen, userEvent } from '@testing-library/react-native';
import { flushPromises } from './flushPromises';

export function pressButton(name: string | RegExp): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name }));
}

/** Waits for the button, presses it and lets the work that it starts finish. */
export async function pressButtonAndFlush(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
  await act(flushPromises);
}

/** Runs a change from outside the UI and renders its result. */
export function applyChange(change: () => unknown): Promise<void> {
  return act(async () => {
    await change();
    await flushPromises();
  });
}
