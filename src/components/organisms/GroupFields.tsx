import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {GroupPurpose} from '../../api/generated';
import type {GroupValues} from '../../utils/groupSchema';
import {getSpaceIcon} from '../../utils/spaces';
import {Card} from '../atoms/Card';
import {Column} from '../atoms/Column';
import {FormTextField} from '../molecules/FormTextField';
import {ListCard} from '../molecules/ListCard';
import {RadioRow} from '../molecules/RadioRow';
import {SectionHeader} from '../molecules/SectionHeader';

const PURPOSES: GroupPurpose[] = [
  'business',
  'family',
  'friends',
  'savings_club',
];

interface GroupFieldsProps {
  control: Control<GroupValues>;
  autoFocus?: boolean;
}

/** A group's name and purpose. */
export function GroupFields({
  control,
  autoFocus,
}: GroupFieldsProps): ReactElement {
  const {t} = useTranslation('groups');
  const {field} = useController({control, name: 'purpose'});
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('fields.name')}
          placeholder={t('fields.namePlaceholder')}
          autoCapitalize="words"
          returnKeyType="done"
          autoFocus={autoFocus}
        />
      </Card>
      <SectionHeader title={t('fields.purpose')} />
      <Column role="radiogroup" aria-label={t('fields.purpose')}>
        <ListCard>
          {PURPOSES.map(purpose => (
            <RadioRow
              key={purpose}
              icon={getSpaceIcon({purpose})}
              title={t(`purposes.${purpose}.name`)}
              subtitle={t(`purposes.${purpose}.description`)}
              selected={field.value === purpose}
              onPress={() => field.onChange(purpose)}
            />
          ))}
        </ListCard>
      </Column>
    </>
  );
}
