import {
  getLocalDate,
  type FollowInvite,
  type FollowLinkRequest,
  type Photo,
  type Place,
  type Walk,
} from '@vieira/core';

function buildRecordFields({ id, ownerId, createdAt }: Walk) {
  return {
    id: crypto.randomUUID(),
    ownerId,
    walkId: id,
    updatedAt: createdAt,
    date: getLocalDate(createdAt),
  };
}

/** Returns the record of an uploaded photo without a position. */
export function buildPhoto(walk: Walk, fields: Partial<Photo> = {}): Photo {
  const recordFields = buildRecordFields(walk);
  return {
    ...recordFields,
    url: `https://media.invalid/photos.${fields.id ?? recordFields.id}.image`,
    lon: null,
    lat: null,
    width: 1600,
    height: 1200,
    takenAt: walk.createdAt,
    ...fields,
  };
}

export function buildPlace(walk: Walk, fields: Partial<Place> = {}): Place {
  return {
    ...buildRecordFields(walk),
    name: 'Fountain by the oak',
    type: 'water',
    note: '',
    lon: -7.49,
    lat: 42.78,
    createdAt: walk.createdAt,
    ...fields,
  };
}

/** Returns the invite that the server creates for `request`. */
export function buildIssuedInvite(ownerId: string, request: FollowLinkRequest): FollowInvite {
  return { ...request, ownerId, status: 'active', createdAt: 1, updatedAt: 1, lastOpenedAt: null };
}
