import { selectPackDirectory } from './selectPackDirectory';

describe('selectPackDirectory', () => {
  it.each([
    [[], '/pack', '/pack'],
    [[], null, null],
    [['--built-in'], '/pack', null],
    [['--require-pack'], '/pack', '/pack'],
  ])('for %j with the pack at %s returns %s', (args, packDirectory, expected) => {
    expect(selectPackDirectory(args, () => packDirectory)).toBe(expected);
  });

  it.each([
    [['--require-pack'], 'CONTENT_DIRECTORY'],
    [['--require-pack', '--built-in'], 'mutually exclusive'],
    [['--builtin'], 'Unknown option'],
  ])('rejects %j without a pack', (args, expectedMessage) => {
    expect(() => selectPackDirectory(args, () => null)).toThrow(expectedMessage);
  });
});
