import { typedCode } from '../../src/components/CodeField/typedCode';

test.each([
  ['a digit is added', '12', '123', '123'],
  ['a digit is deleted', '123', '12', '12'],
  ['a letter is ignored', '12', '12a', '12'],
  ['a seventh digit is ignored', '123456', '1234567', '123456'],
  ['a pasted code loses its spaces', '', ' 012 345\n', '012345'],
  ['the rest of the mail is left out', '', '012345 vale 15 minuti', '012345'],
  ['a pasted code replaces half of one', '99', '99012345', '012345'],
  ['a pasted code replaces a whole one', '999999', '999999012345', '012345'],
  ['autofill completes what was begun', '01', '012345', '012345'],
])('%s', (_case, before, text, after) => {
  expect(typedCode(before, text, false)).toBe(after);
});

test.each([
  ['is typed over', '123456', '1234567', '7'],
  ['is typed over only once', '7', '78', '78'],
  ['can be corrected', '123456', '12345', '12345'],
  ['outlasts a letter', '123456', '123456a', '123456'],
])('a refused code %s', (_case, before, text, after) => {
  expect(typedCode(before, text, true)).toBe(after);
});
