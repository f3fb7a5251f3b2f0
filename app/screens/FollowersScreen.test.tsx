import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppError, issueFollowLinkCallable, type FollowLinkRequest } from '@vieira/core';
import { buildEncouragement } from '../../dev/seed/buildEncouragement';
import { createTestServices } from '../../test/utils/createTestServices';
import { flushPromises } from '../../test/utils/flushPromises';
import { buildIssuedInvite } from '../../test/utils/recordBuilders';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { applyChange, pressButtonAndFlush } from '../../test/utils/screenActions';
import { addWalk, startSession } from '../../test/utils/startRuntime';
import { issueFollowLink } from '../controllers/followers/invites';

const LINK_URL = 'https://vieira.example/follow/token';

async function startPhone() {
  const services = createTestServices();
  const session = await startSession(services);
  const { walk } = await addWalk(session);
  const handleRequest = jest.fn((request: FollowLinkRequest) => ({
    url: LINK_URL,
    invite: buildIssuedInvite(session.userId, request),
  }));
  services.functionClient.setHandler(issueFollowLinkCallable, handleRequest);
  return {
    services,
    session,
    walk,
    handleRequest,
    addInvite: () => issueFollowLink(session, { id: 'invite', walkId: walk.id, label: 'Mum' }),
    receiveMessage: () =>
      services.recordBackend.writeRecord(
        'encouragements',
        buildEncouragement(walk, { id: 'message' }),
      ),
    renderFollowers: () => renderWithProviders(session.runtime, 'Followers', { walkId: walk.id }),
    setOnline: (isOnline: boolean) =>
      applyChange(() => session.runtime.deviceStore.setState({ isOnline })),
  };
}

async function submitInviteForm(label: string): Promise<void> {
  await pressButtonAndFlush('Invite someone');
  await fireEventAsync.changeText(screen.getByLabelText('Who is it for?'), label);
  await pressButtonAndFlush('Create link');
}

describe('invites', () => {
  it('shares a new link', async () => {
    const { services, renderFollowers } = await startPhone();
    await renderFollowers();
    await submitInviteForm('Mum');
    await pressButtonAndFlush('Share link');
    expect(services.sharing.sharedTexts).toEqual([expect.stringContaining(LINK_URL)]);
  });

  it('asks for notification permission at the first invite', async () => {
    const { services, renderFollowers } = await startPhone();
    await renderFollowers();
    await submitInviteForm('Mum');
    expect(await services.push.getPermission()).toBe('granted');
  });

  it('asks for notification permission on a new phone with restored invites', async () => {
    const { services, addInvite, renderFollowers } = await startPhone();
    await addInvite();
    await renderFollowers();
    await submitInviteForm('Dad');
    expect(await services.push.getPermission()).toBe('granted');
  });

  it('offers notifications above the messages of a followed walk', async () => {
    const { services, session, walk, addInvite } = await startPhone();
    await addInvite();
    await renderWithProviders(session.runtime, 'WalkJournal', {
      walkId: walk.id,
      section: 'messages',
    });
    await pressButtonAndFlush('Turn on notifications');
    expect(await services.push.getPermission()).toBe('granted');
  });

  it('repeats the same request after a timeout', async () => {
    const { handleRequest, renderFollowers } = await startPhone();
    handleRequest.mockImplementationOnce(() => {
      throw new AppError('timeout', 'No response');
    });
    await renderFollowers();
    await submitInviteForm('Mum');
    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();

    await pressButtonAndFlush('Create link');

    expect(handleRequest.mock.calls[1]).toEqual(handleRequest.mock.calls[0]);
  });

  it('cannot be created offline', async () => {
    const { renderFollowers, setOnline } = await startPhone();
    await renderFollowers();
    await setOnline(false);
    await pressButtonAndFlush('Invite someone');
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
  });

  it('shows the new link after a replacement', async () => {
    const { addInvite, renderFollowers } = await startPhone();
    await addInvite();
    await renderFollowers();
    await pressButtonAndFlush(/Mum/);
    await pressButtonAndFlush(/Get a new link/);
    await pressButtonAndFlush('Replace link');
    expect(screen.getByText(LINK_URL)).toBeOnTheScreen();
  });

  it('shows an offline revocation as pending until it syncs', async () => {
    const { addInvite, renderFollowers, setOnline } = await startPhone();
    await addInvite();
    await renderFollowers();
    await setOnline(false);
    await pressButtonAndFlush(/Mum/);
    await pressButtonAndFlush(/Stop this person/);
    await pressButtonAndFlush('Revoke link');
    expect(screen.getByText('Revocation pending')).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByText('Revoked')).toBeOnTheScreen();
  });

  it('offers the system settings when notifications are denied', async () => {
    const { services, addInvite, renderFollowers } = await startPhone();
    await services.push.setPermission('denied');
    services.device.setForeground(true);
    await addInvite();
    await renderFollowers();
    await pressButtonAndFlush('Open settings');
    expect(services.device.openedUrls).toEqual(['app-settings:']);
  });
});

describe('a notification tapped at a cold start', () => {
  async function launchFromTap() {
    const phone = await startPhone();
    phone.services.push.emitTap({ walkId: phone.walk.id, encouragementId: 'message' });
    await renderWithProviders(phone.session.runtime, 'Tabs');
    return phone;
  }

  it('highlights the message once it arrives', async () => {
    await applyChange((await launchFromTap()).receiveMessage);
    expect(await screen.findByTestId('highlighted-encouragement')).toHaveTextContent(/So proud/);
  });

  it('marks the message as read', async () => {
    const { session, receiveMessage } = await launchFromTap();
    await applyChange(receiveMessage);
    await act(flushPromises);
    expect(session.records.encouragements.getRecord('message')?.readAt).toEqual(expect.any(Number));
  });

  it('says that the message needs signal while offline', async () => {
    await (await launchFromTap()).setOnline(false);
    expect(screen.getByText(/will appear as soon as you have signal/)).toBeOnTheScreen();
  });

  it('shows the empty state after the message is deleted', async () => {
    await applyChange((await launchFromTap()).receiveMessage);
    await pressButtonAndFlush('Delete message from Mum');
    await pressButtonAndFlush('Delete');
    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });
});
