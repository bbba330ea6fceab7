import {findInviteToken} from './inviteLinks';

const TOKEN = 'Ab3-Ab3_Ab3-Ab3_Ab3-Ab3_';

test.each([
  `https://kaha.test/join/${TOKEN}`,
  `kaha://join/${TOKEN}`,
  `https://kaha.test/api/join/${TOKEN}?fbclid=1`,
  `Join Family on Kaha: https://kaha.test/join/${TOKEN}.\n`,
])('%j holds the token', text => {
  expect(findInviteToken(text)).toBe(TOKEN);
});

test.each([
  '',
  TOKEN,
  'https://kaha.test/join/Ab3',
  `https://kaha.test/join/${TOKEN}x`,
])('%j holds no token', text => {
  expect(findInviteToken(text)).toBeUndefined();
});
