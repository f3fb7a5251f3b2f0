import { groupBy } from 'es-toolkit';

export type ItemKind =
  'bulletinPosts' | 'journalEntries' | 'messages' | 'photos' | 'places' | 'stageLogs' | 'stamps';

/** Something that the user created. It is identified by its content, not by the app's id. */
export interface Item {
  kind: ItemKind;
  /** A unique key, followed after an edit by a space and a revision. */
  text: string;
}

export interface ExpectedItem {
  kind: ItemKind;
  key: string;
  /** The last acknowledged text and that of each interrupted change since. Null is absence. */
  allowedTexts: (string | null)[];
}

export function getItemKey(text: string): string {
  return text.replace(/ .*/, '');
}

/** Records what the user did, independently of the app's stores. */
export function createItemModel() {
  const expectedItems = new Map<string, ExpectedItem>();
  const listItems = () => [...expectedItems.values()];
  const getAllowedTexts = (key: string) => expectedItems.get(key)?.allowedTexts ?? [null];
  const listRequiredItems = () =>
    listItems().filter(({ allowedTexts }) => !allowedTexts.includes(null));
  const isDeleted = (key: string) => getAllowedTexts(key).every((text) => text === null);

  return {
    /** In order of creation. */
    listItems,
    listRequiredItems,
    /** A null `text` is a deletion. */
    recordChange(kind: ItemKind, key: string, text: string | null, isAcknowledged: boolean): void {
      const allowedTexts = isAcknowledged ? [text] : [...getAllowedTexts(key), text];
      expectedItems.set(key, { kind, key, allowedTexts });
    },
    findLostItems(items: Item[]): ExpectedItem[] {
      const keys = new Set(items.map(({ text }) => getItemKey(text)));
      return listRequiredItems().filter(({ key }) => !keys.has(key));
    },
    findStaleItems: (items: Item[]): Item[] =>
      items.filter(({ text }) => {
        const key = getItemKey(text);
        return !isDeleted(key) && !getAllowedTexts(key).includes(text);
      }),
    findDeletedItems: (items: Item[]): Item[] =>
      items.filter(({ text }) => isDeleted(getItemKey(text))),
    findDuplicatedItems: (items: Item[]): Item[][] =>
      Object.values(groupBy(items, ({ text }) => getItemKey(text))).filter(
        (copies) => copies.length > 1,
      ),
  };
}

export type ItemModel = ReturnType<typeof createItemModel>;
