import { countCharacters, createTextSchema } from './text';

it.each([
  ['an emoji', '🐚', 1],
  ['a Windows line break', 'a\r\nb', 3],
  ['a decomposed accent', 'e\u0301', 1],
  ['surrounding whitespace', '  a\n', 1],
])('counts %s', (_description, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

it.each([
  ['  ', 'required'],
  ['a', 'tooShort'],
  ['abcd', 'tooLong'],
])('refuses "%s" as %s', (text, expected) => {
  expect(createTextSchema(2, 3).safeParse(text).error?.issues[0]?.message).toBe(expected);
});
