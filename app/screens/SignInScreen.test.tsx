import { screen, userEvent } from '@testing-library/react-native';
import { AppError } from '@vieira/core';
import { noop } from 'es-toolkit';
import { createTestServices } from '../../test/utils/createTestServices';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { startRuntime } from '../../test/utils/startRuntime';

async function openSignIn() {
  const services = createTestServices();
  await services.auth.signUp('anna@example.com', 'buen-camino');
  await services.auth.signOut();
  const runtime = await startRuntime(services);
  await renderWithProviders(runtime, 'SignIn');
  return { services, sessionStore: runtime.sessionStore };
}

async function submitForm(email: string) {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), 'buen-camino');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('signs in with an address that has spaces and capitals', async () => {
  const { sessionStore } = await openSignIn();
  await submitForm(' Anna@Example.com ');
  expect(sessionStore.getState().session?.email).toBe('anna@example.com');
});

it("continues the guest's action after sign-in", async () => {
  const { sessionStore } = await openSignIn();
  const pendingAction = jest.fn();
  sessionStore.setState({ pendingAction });
  await submitForm('anna@example.com');
  expect(pendingAction).toHaveBeenCalledTimes(1);
});

it('stays a guest when the user document cannot be loaded', async () => {
  const { services, sessionStore } = await openSignIn();
  services.userBackend.fetchOrCreateUser = () =>
    Promise.reject(new AppError('unavailable', 'down'));
  await submitForm('anna@example.com');
  expect(screen.getByText(/Vieira cannot be reached/)).toBeOnTheScreen();
  expect(sessionStore.getState().session).toBeNull();
});

it('shows progress on the button while sign-in is slow', async () => {
  const { services } = await openSignIn();
  services.auth.signInWithPassword = () => new Promise(noop);
  await submitForm('anna@example.com');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

it('warns that a code cancels the follow links before it is sent', async () => {
  await openSignIn();
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  expect(screen.getByText(/cancels that password and your follow links/)).toBeOnTheScreen();
});

describe('password reset', () => {
  async function requestReset(): Promise<void> {
    await userEvent.press(screen.getByRole('button', { name: 'Forgot your password?' }));
    await userEvent.paste(screen.getByLabelText('Email'), 'anna@example.com');
    await userEvent.press(screen.getByRole('button', { name: 'Send reset link' }));
  }

  it('requests a link and says so', async () => {
    const { services } = await openSignIn();
    const sendPasswordReset = jest.spyOn(services.auth, 'sendPasswordReset');
    await requestReset();
    expect(sendPasswordReset.mock.lastCall?.[0]).toBe('anna@example.com');
    expect(screen.getByText(/a link is on its way/)).toBeOnTheScreen();
  });

  it('reports an unreachable server', async () => {
    const { services } = await openSignIn();
    services.auth.sendPasswordReset = () => Promise.reject(new AppError('unavailable', 'down'));
    await requestReset();
    expect(screen.getByText(/Vieira cannot be reached/)).toBeOnTheScreen();
  });
});
