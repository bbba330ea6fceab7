import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PersonSummary} from '../../api/generated';
import {nameSchema} from '../../utils/schemas';
import {normalizeSearchText} from '../../utils/searchText';
import {Avatar} from '../atoms/Avatar';
import {Text} from '../atoms/Text';
import {ListRow} from '../molecules/ListRow';
import {TextField} from '../molecules/TextField';
import {OptionSheet} from './OptionSheet';

export interface PersonPickerSheetProps {
  visible: boolean;
  title: string;
  people: readonly PersonSummary[];
  selectedId?: string | null;
  onSelect: (person: PersonSummary) => void;
  /** Offers to add the typed name, and then selects the returned person. */
  onAddPerson?: (name: string) => PersonSummary;
  onClose: () => void;
}

export function PersonPickerSheet({
  people,
  selectedId,
  onSelect,
  onAddPerson,
  onClose,
  ...sheetProps
}: PersonPickerSheetProps): ReactElement {
  const {t} = useTranslation('personPicker');
  const [text, setText] = useState('');
  const search = normalizeSearchText(text);
  const matches = people.filter(({name}) =>
    normalizeSearchText(name).includes(search),
  );
  const exactMatch = matches.find(
    ({name}) => normalizeSearchText(name) === search,
  );
  const parsedName =
    search && onAddPerson ? nameSchema.safeParse(text) : undefined;
  const newName = exactMatch ? undefined : parsedName?.data;

  function selectTypedName(): void {
    const person = newName ? onAddPerson?.(newName) : exactMatch;
    if (person) {
      onClose();
      onSelect(person);
    }
  }

  return (
    <OptionSheet
      {...sheetProps}
      options={matches.map(({id, name, photoUrl}) => ({
        value: id,
        label: name,
        leading: <Avatar name={name} photoUrl={photoUrl} />,
      }))}
      value={selectedId ?? undefined}
      onSelect={selectedValue =>
        matches
          .filter(({id}) => id === selectedValue)
          .forEach(person => onSelect(person))
      }
      onClose={onClose}
      onHidden={() => setText('')}>
      <TextField
        label={t(onAddPerson ? 'search' : 'searchOnly')}
        placeholder={t(onAddPerson ? 'search' : 'searchOnly')}
        isLabelHidden
        icon="magnify"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={parsedName?.error?.issues[0]?.message}
        onChangeText={setText}
        onSubmitEditing={selectTypedName}
      />
      {newName ? (
        <ListRow
          icon="account-plus-outline"
          title={t('add', {name: newName})}
          subtitle={t('addHint')}
          onPress={selectTypedName}
        />
      ) : null}
      {matches.length === 0 && !parsedName ? (
        <Text color="textMuted">{t(onAddPerson ? 'empty' : 'noMatches')}</Text>
      ) : null}
    </OptionSheet>
  );
}
