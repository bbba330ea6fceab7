import {i18n} from './i18n';
import {resources} from './resources';

/** Lists each key path with the sorted placeholders of its text. */
function listSignatures(node: object, prefix = ''): string[] {
  return Object.entries(node)
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') {
        return listSignatures(value, `${prefix}${key}.`);
      }
      // The Filipino "one" form also covers 2, 3 and 5, so it needs the count
      // even where the English form spells it out.
      const placeholders = (value.match(/{{.+?}}/g) ?? []).filter(
        placeholder => !(key.endsWith('_one') && placeholder === '{{count}}'),
      );
      return [`${prefix}${key} ${[...new Set(placeholders)].sort().join()}`];
    })
    .sort();
}

test('English and Filipino have the same keys and placeholders', () => {
  expect(listSignatures(resources.fil)).toEqual(listSignatures(resources.en));
});

test('no Filipino "one" form spells out the number 1', () => {
  const json = JSON.stringify(resources.fil);

  expect(json.match(/"\w+_one":"[^"]*\b(1|isang)\b[^"]*"/gi)).toBeNull();
});

test('an interpolated value stays literal text', () => {
  const label = '<b>Tom & Jerry</b> $t(save) {{label}}';

  expect(i18n.t('clearField', {label, lng: 'en'})).toBe(`Clear ${label}`);
});
