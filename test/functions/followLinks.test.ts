import { MAX_ACTIVE_INVITES_PER_WALK } from '@vieira/core';
import { range } from 'es-toolkit';
import { seedInvite } from '../../dev/seed/seedFollowers';
import { seedPhotos } from '../../dev/seed/seedPhotos';
import { createToken, hashText } from '../../functions/src/common/tokens';
import { createFollowerFunctions } from '../../functions/src/followers/createFollowerFunctions';
import { callFunction } from '../utils/functionsHarness';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { createFollowHarness, type FollowHarness } from './followHarness';

let harness: FollowHarness;

beforeEach(async () => {
  harness = await createFollowHarness({ walkedStageCount: 1 });
});

async function issueLink(id: string, userId: string | null = harness.walk.ownerId) {
  const request = { id, walkId: harness.walk.id, label: 'Mum' };
  const { issueFollowLink } = createFollowerFunctions(harness.services);
  const { url } = await callFunction(issueFollowLink, userId, request);
  return url.slice(url.lastIndexOf('/') + 1);
}

const revokeInvite = () =>
  harness.updateDocument(`followInvites/${harness.invite.id}`, { status: 'revoked' });

describe('issueFollowLink', () => {
  it('returns a link that opens the page', async () => {
    const token = await issueLink('new');
    expect((await harness.app.request(`/${token}`)).status).toBe(200);
  });

  it('stores only the hash of a 32-byte token', async () => {
    const token = await issueLink('new');
    const document = (await harness.services.firestore.doc('followInvites/new').get()).data();

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(document).toMatchObject({ tokenHash: hashText(token) });
    expect(JSON.stringify(document)).not.toContain(token);
  });

  it('invalidates the previous link of the same invite', async () => {
    await issueLink(harness.invite.id);
    expect((await harness.sendRequest()).status).toBe(404);
  });

  it('does not revive a revoked invite', async () => {
    await revokeInvite();
    await expect(issueLink(harness.invite.id)).rejects.toMatchObject({
      details: { reason: 'inviteRevoked' },
    });
  });

  it("refuses another user's walk", async () => {
    await expect(issueLink('new', 'stranger')).rejects.toMatchObject({
      details: { reason: 'walkNotFound' },
    });
  });

  it("refuses the id of another walk's invite", async () => {
    const { walk } = await seedAccountWithWalk(harness.services);
    const { invite } = await seedInvite(harness.services, walk);
    await expect(issueLink(invite.id)).rejects.toMatchObject({
      details: { reason: 'inviteRevoked' },
    });
  });

  it('refuses a guest', async () => {
    await expect(issueLink('new', null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses an invite beyond the limit', async () => {
    await Promise.all(
      range(1, MAX_ACTIVE_INVITES_PER_WALK).map(() => seedInvite(harness.services, harness.walk)),
    );
    await expect(issueLink('new')).rejects.toMatchObject({ details: { reason: 'tooManyInvites' } });
  });
});

describe('an invalid link', () => {
  it('gets the same page whether it is unknown, malformed or revoked', async () => {
    await revokeInvite();
    const revokedPage = await harness.fetchText();

    expect(revokedPage).toContain('This link is no longer valid');
    for (const token of [createToken(), 'short', '%E0%A4%A', '']) {
      expect(await (await harness.app.request(`/${token}`)).text()).toBe(revokedPage);
    }
  });

  it('includes the link of a deleted walk', async () => {
    await harness.writeTombstone(`walks/${harness.walk.id}`);
    expect((await harness.sendRequest()).status).toBe(404);
  });

  it('includes the link of a deleted invite', async () => {
    await harness.writeTombstone(`followInvites/${harness.invite.id}`);
    expect((await harness.sendRequest()).status).toBe(404);
  });

  it.each(['/version', '/days/2027-05-11'])('gets nothing from %s', async (subpath) => {
    await revokeInvite();
    expect((await harness.sendRequest(subpath)).status).toBe(404);
  });

  it('cannot send encouragement', async () => {
    await revokeInvite();
    expect((await harness.submitMessage()).status).toBe(404);
  });
});

describe('a photo', () => {
  async function seedPhotoPath(demoWalk: Parameters<typeof seedPhotos>[1] = harness) {
    const [photo] = await seedPhotos(harness.services, demoWalk, { photosPerDay: 1 });
    return `/photos/${String(photo?.id)}/image`;
  }

  it('is served to its walk’s link and never cached', async () => {
    const { headers } = await harness.sendRequest(await seedPhotoPath());
    expect(headers.get('Content-Type')).toBe('image/jpeg');
    expect(headers.get('Cache-Control')).toBe('private, no-store');
  });

  it('is not served after revocation', async () => {
    const photoPath = await seedPhotoPath();
    await revokeInvite();
    expect((await harness.sendRequest(photoPath)).status).toBe(404);
  });

  it('is not served to the link of its owner’s other walk', async () => {
    const photoPath = await seedPhotoPath({ ...harness, walk: { ...harness.walk, id: 'other' } });
    expect((await harness.sendRequest(photoPath)).status).toBe(404);
  });
});

describe('lastOpenedAt', () => {
  const fetchInvite = async () =>
    (await harness.services.firestore.doc(`followInvites/${harness.invite.id}`).get()).data();

  it('is set by a visit, which leaves updatedAt unchanged', async () => {
    await harness.sendRequest();
    const invite = await fetchInvite();
    expect(invite?.lastOpenedAt).toEqual(expect.any(Number));
    expect(invite?.updatedAt).toBe(harness.invite.updatedAt);
  });

  it('is not set by a link preview', async () => {
    await harness.sendRequest('', { headers: { 'User-Agent': 'WhatsApp/2.24' } });
    expect(await fetchInvite()).toMatchObject({ lastOpenedAt: null });
  });
});
