import { expect, type Page } from '@playwright/test';
import { fillField, pressButton } from './actions';
import { openWalkJournal } from './journal';

export async function openFollowersScreen(page: Page): Promise<void> {
  await openWalkJournal(page);
  await pressButton(page, 'Followers');
}

/** Starts on the Followers screen and ends with the new link's sheet open. */
export async function createInvite(page: Page, label: string): Promise<void> {
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Who is it for?', label);
  await pressButton(page, 'Create link');
  await expect(page.getByRole('dialog', { name: `Link for ${label}` })).toBeVisible();
}

export async function submitEncouragement(page: Page, name: string, text: string): Promise<void> {
  await fillField(page, 'Your name', name);
  await fillField(page, 'Your message', text);
  await pressButton(page, 'Send encouragement');
}
