import {amountSchema, counterpartySchema, noteSchema} from './schemas';

test('an amount yields centavos', () => {
  expect(amountSchema.parse('19.99')).toBe(1999);
});

test('an invalid amount names its cause', () => {
  expect(amountSchema.safeParse('0').error?.issues[0]?.message).toBe(
    'The amount must be more than ₱0.00.',
  );
});

test.each([
  ['only spaces', '   ', 'Add a short note.'],
  ['201 emoji', '😀'.repeat(201), 'Use 200 characters or fewer.'],
  [
    'a NUL character',
    'a\u0000b',
    'This has a hidden character that can’t be saved. Type it again.',
  ],
])('a note of %s is refused', (_description, note, message) => {
  expect(noteSchema.safeParse(note).error?.issues[0]?.message).toBe(message);
});

test('a note of 200 emoji is accepted', () => {
  expect(noteSchema.safeParse('😀'.repeat(200)).success).toBe(true);
});

test('a pasted note becomes one trimmed line', () => {
  expect(noteSchema.parse(' Rice\r\nand eggs ')).toBe('Rice and eggs');
});

test('a blank name yields null', () => {
  expect(counterpartySchema.parse('  ')).toBeNull();
});
