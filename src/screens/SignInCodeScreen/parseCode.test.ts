import {parseCode} from './parseCode';

test.each([
  ['01', '01'],
  ['012345', '012345'],
  ['123 456', '123456'],
  [' 123-456\n', '123456'],
  ['1234567', '123456'],
  ['It works for 10 minutes. 654321', '654321'],
  ['abc', ''],
])('parses %j as %j', (text, expectedCode) => {
  expect(parseCode(text)).toBe(expectedCode);
});
