import {i18n} from '../i18n/i18n';

/** The name that the server stores for a deleted account, in English for every reader. */
const REMOVED_MEMBER_PATTERN = /^Removed member (\d+)$/;
const PERSON_NAME_KEYS = new Set(['name', 'personName', 'editedByName']);

/** A `JSON.parse` reviver that gives a deleted account's name in the app's language. */
export function translateRemovedMemberName(
  key: string,
  value: unknown,
): unknown {
  const match =
    PERSON_NAME_KEYS.has(key) &&
    typeof value === 'string' &&
    REMOVED_MEMBER_PATTERN.exec(value);
  return match
    ? i18n.t('groups:people.removedMember', {number: match[1]})
    : value;
}
