import { PEOPLE_LIST_NAMES, type PeopleListName, type Presence } from '@vieira/core';
import type { NearbyPeople, PeopleList } from '../../hooks/trail/useNearbyPeople';

export type PeopleRow =
  | { kind: 'header' | 'empty' | 'more'; key: string; listName: PeopleListName }
  | { kind: 'person'; key: string; presence: Presence; isFirst: boolean; isLast: boolean };

function buildListRows(
  listName: PeopleListName,
  list: PeopleList,
  canLoadMore: boolean,
): PeopleRow[] {
  const createRow = (kind: 'header' | 'empty' | 'more'): PeopleRow => ({
    kind,
    listName,
    key: `${listName}/${kind}`,
  });
  if (list.people.length === 0) return [createRow('header'), createRow('empty')];

  const shownPeople = list.people.slice(0, list.rowCount);
  const hasMore = list.people.length > list.rowCount || (canLoadMore && !list.isComplete);
  const personRows = shownPeople.map((presence, index): PeopleRow => ({
    kind: 'person',
    key: presence.userId,
    presence,
    isFirst: index === 0,
    isLast: index === shownPeople.length - 1 && !hasMore,
  }));
  return [createRow('header'), ...personRows, ...(hasMore ? [createRow('more')] : [])];
}

/** Flattens the three lists into the rows of one virtualized list. */
export function buildPeopleRows(lists: NearbyPeople['lists'], canLoadMore: boolean): PeopleRow[] {
  return PEOPLE_LIST_NAMES.flatMap((listName) =>
    buildListRows(listName, lists[listName], canLoadMore),
  );
}
