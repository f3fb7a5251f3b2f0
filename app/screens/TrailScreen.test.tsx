import { screen, userEvent } from '@testing-library/react-native';
import {
  AppError,
  CONNECT_TOKEN_LIFETIME_MS,
  createConnectTokenCallable,
  createPostCallable,
  createRefusal,
  formatConnectCode,
  MINUTE_MS,
  POST_LIFETIME_MS,
  redeemConnectTokenCallable,
} from '@vieira/core';
import { noop, range } from 'es-toolkit';
import { buildSeedPost, buildSeedPresence } from '../../dev/seed/seedTrail';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { applyChange, pressButton } from '../../test/utils/screenActions';
import { GIULIA, startConnectedSession } from '../../test/utils/startConnectedSession';
import { addWalk } from '../../test/utils/startRuntime';
import { chooseTrailVisibility } from '../controllers/trail/trailVisibility';

const TOKEN = 'a'.repeat(43);

const selectTab = (name: RegExp) => userEvent.press(screen.getByRole('tab', { name }));

/** Opens the Trail at km 100, with Giulia and her post 2 km ahead. */
async function openTrail() {
  const context = await startConnectedSession();
  const { services, session } = context;
  const { walk } = await addWalk(session, { walkedStageCount: 0 });
  await session.records.walks.updateRecord(walk.id, {
    progress: { kmAlong: 100, recordedAt: Date.now(), isOffRoute: false },
  });
  await chooseTrailVisibility(session, true);
  const position = { routeId: 'frances', kmAlong: 102 };
  services.trailBackend.store.setState({
    people: [buildSeedPresence(GIULIA, position)],
    posts: [buildSeedPost(GIULIA, { ...position, text: 'The café is open' })],
  });
  await renderWithProviders(session.runtime, 'Tabs', { screen: 'Trail' });

  const advanceTime = (durationMs: number) =>
    applyChange(() => {
      services.clock.advanceTime(durationMs);
      services.device.setForeground(true);
    });
  return { ...context, walk, advanceTime };
}

async function submitPost(text: string) {
  await selectTab(/Board/);
  await pressButton('Write a post');
  await pressButton('I agree');
  await userEvent.paste(screen.getByLabelText('Your post'), text);
  await pressButton('Post to the board');
}

describe('people', () => {
  it('renders a fix from the background only on the return to the foreground', async () => {
    const { services, session, walk } = await openTrail();
    await applyChange(() => services.device.setForeground(false));
    await applyChange(() =>
      session.positionStore.setState({
        position: {
          walkId: walk.id,
          coordinates: [0, 0],
          kmAlong: 102,
          offsetM: 0,
          recordedAt: Date.now(),
        },
      }),
    );
    expect(screen.queryByText('Near you')).toBeNull();
    await applyChange(() => services.device.setForeground(true));
    expect(screen.getByText('Near you')).toBeOnTheScreen();
  });

  it.each([
    ['on a custom route', { routeId: 'custom' }, 'A path of your own'],
    ['without a position', { progress: null }, 'Waiting for your position'],
  ])('explains why a walk %s has no list', async (_name, changes, expectedTitle) => {
    const { session, walk } = await openTrail();
    await applyChange(() => session.records.walks.updateRecord(walk.id, changes));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('removes an entry that expires while the screen is open', async () => {
    const { advanceTime } = await openTrail();
    await advanceTime(719 * MINUTE_MS);
    expect(screen.getByText('Giulia')).toBeOnTheScreen();
    await advanceTime(MINUTE_MS);
    expect(screen.queryByText('Giulia')).toBeNull();
  });

  it('shows the last list with its age when offline', async () => {
    const { services, advanceTime } = await openTrail();
    await applyChange(() => services.connectivity.setOnline(false));
    await advanceTime(20 * MINUTE_MS);
    expect(screen.getByText('No signal. Last updated 20 minutes ago.')).toBeOnTheScreen();
    expect(screen.getByText('Giulia')).toBeOnTheScreen();
  });

  it('shows more of a list on demand', async () => {
    const { services } = await openTrail();
    const people = range(1, 7).map((km) =>
      buildSeedPresence(
        { userId: `walker-${km}`, displayName: `Walker ${km}` },
        { routeId: 'frances', kmAlong: 100 - km },
      ),
    );
    await applyChange(() => services.trailBackend.store.setState({ people }));
    expect(screen.queryByText('Walker 6')).toBeNull();
    await pressButton('Show more: Behind');
    expect(screen.getByText('Walker 6')).toBeOnTheScreen();
  });

  it('offers a retry when the server never answers', async () => {
    const { services } = await openTrail();
    services.trailBackend.watchPosts = () => noop;
    await selectTab(/Board/);
    await applyChange(() => jest.advanceTimersByTime(15_000));
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('stops its listeners while a conversation covers it', async () => {
    const { services } = await openTrail();
    await pressButton(/Connected/);
    expect(services.trailBackend.countListeners()).toBe(0);
  });

  it("hides a blocked person's posts", async () => {
    await openTrail();
    await pressButton('Options for Giulia');
    await pressButton('Block');
    await pressButton('Block');
    await selectTab(/Board/);
    expect(screen.getByText('Nothing on the board yet')).toBeOnTheScreen();
  });
});

describe('board', () => {
  it('does not publish a post that was queued for 48 hours', async () => {
    const { services, advanceTime } = await openTrail();
    await applyChange(() => services.connectivity.setOnline(false));
    await submitPost('Mud ahead');
    await advanceTime(POST_LIFETIME_MS);
    await applyChange(() => services.connectivity.setOnline(true));
    expect(screen.getByText(/more than 48 hours ago/)).toBeOnTheScreen();
  });

  it('keeps a post with an abusive word in the composer', async () => {
    await openTrail();
    await submitPost('What an asshole');
    expect(screen.getByText('Please leave out offensive words.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('What an asshole')).toBeOnTheScreen();
  });

  it('shows a post written offline as waiting', async () => {
    const { services } = await openTrail();
    await applyChange(() => services.connectivity.setOnline(false));
    await submitPost('Mud ahead');
    expect(await screen.findByText('Waiting for signal')).toBeOnTheScreen();
  });

  it('explains a post that is over the daily limit', async () => {
    const { services } = await openTrail();
    services.functionClient.setHandler(createPostCallable, () =>
      Promise.reject(createRefusal('rateLimited', 'Limit reached')),
    );
    await submitPost('Mud ahead');
    expect(await screen.findByText(/You can post 10 times in 24 hours/)).toBeOnTheScreen();
  });
});

describe('connecting', () => {
  it.each([
    ['menu of the day', /not a Vieira code/],
    [formatConnectCode(TOKEN), /Both phones must be online/],
  ])('explains an offline scan of "%s"', async (code, expectedMessage) => {
    const { services } = await openTrail();
    await applyChange(() => services.connectivity.setOnline(false));
    await pressButton('Scan QR');
    await pressButton('Open camera');
    await applyChange(() => services.qrScanner.scanCode(code));
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('redeems a code once although the camera repeats it', async () => {
    const { services } = await openTrail();
    const redeemToken = jest.fn(() => Promise.reject(createRefusal('tokenUsed', 'token is used')));
    services.functionClient.setHandler(redeemConnectTokenCallable, redeemToken);
    await pressButton('Scan QR');
    await pressButton('Open camera');
    const scanCode = () => services.qrScanner.scanCode(formatConnectCode(TOKEN));
    await applyChange(() => range(3).map(scanCode));
    await applyChange(scanCode);
    expect(redeemToken).toHaveBeenCalledTimes(1);
    expect(screen.getByText(/already been used/)).toBeOnTheScreen();
  });

  it('opens the settings when the camera is denied', async () => {
    const { services } = await openTrail();
    services.qrScanner.setAccess('denied');
    await pressButton('Scan QR');
    await pressButton('Open settings');
    expect(services.device.openedUrls).toEqual(['app-settings:']);
  });

  it('renews the code when it expires', async () => {
    const { services, advanceTime } = await openTrail();
    const createToken = jest.fn(() => ({ token: TOKEN, createdAt: services.clock.getTime() }));
    services.functionClient.setHandler(createConnectTokenCallable, createToken);
    await pressButton(/Keep in touch/);
    await advanceTime(CONNECT_TOKEN_LIFETIME_MS);
    expect(createToken).toHaveBeenCalledTimes(2);
  });
});

describe('messages', () => {
  it('opens the conversation from its notification', async () => {
    const { services, pairId } = await openTrail();
    await applyChange(() => services.push.emitTap({ pairId }));
    expect(screen.getByText('Say hello to Giulia')).toBeOnTheScreen();
  });

  it('offers to turn notifications on above the conversations', async () => {
    const { session } = await openTrail();
    await selectTab(/Messages/);
    const name = session.runtime.i18n.t('notifications.enable', { ns: 'followers' });
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('marks a conversation read when it is opened', async () => {
    const { receiveMessage } = await openTrail();
    await selectTab(/Messages/);
    await applyChange(() => receiveMessage('Buen Camino'));
    await pressButton('New');
    await pressButton('Back');
    expect(screen.queryByText('New')).toBeNull();
  });

  it('sends a failed message again on request', async () => {
    const { services } = await openTrail();
    jest
      .spyOn(services.messageBackend, 'createMessage')
      .mockRejectedValueOnce(new AppError('denied', 'Denied'));
    await pressButton(/Connected/);
    await userEvent.paste(screen.getByLabelText('Message'), 'Hola');
    await pressButton('Send');
    await pressButton('Try again');
    expect(services.messageBackend.store.getState().messages).toMatchObject([{ text: 'Hola' }]);
  });
});
