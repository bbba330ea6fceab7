import {i18n} from '../i18n/i18n';
import {translateRemovedMemberName} from './removedMemberNames';

test.each([
  ['en', 'name', 'Removed member 2', 'Removed member 2'],
  ['fil', 'name', 'Removed member 12', 'Dating miyembro 12'],
  ['fil', 'name', 'Removed member 1 (Ben)', 'Removed member 1 (Ben)'],
  ['fil', 'note', 'Removed member 1', 'Removed member 1'],
])('in %s, the %s "%s" reads "%s"', async (language, key, value, expected) => {
  await i18n.changeLanguage(language);

  expect(translateRemovedMemberName(key, value)).toBe(expected);
});
