import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLinkPersonMutation, type Person} from '../../../api/generated';
import {Avatar} from '../../../components/atoms/Avatar';
import {OptionSheet} from '../../../components/organisms/OptionSheet';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useConfirmedRequest} from '../../../hooks/useConfirmedRequest';
import type {SheetControl} from '../useSheetTarget';

interface LinkPersonSheetProps extends SheetControl {
  person: Person;
  members: Person[];
}

export function LinkPersonSheet({
  person,
  members,
  ...sheetProps
}: LinkPersonSheetProps): ReactElement {
  const {t} = useTranslation('groups');
  const {spaceId} = useCurrentSpace();
  const sendConfirmed = useConfirmedRequest();
  const [linkPerson] = useLinkPersonMutation();

  function confirmLink(memberPersonId: string): void {
    const names = {
      name: person.name,
      memberName: members.find(({id}) => id === memberPersonId)?.name,
    };
    sendConfirmed(
      {
        title: t('people.linkTitle', names),
        message: t('people.linkConsequence', names),
        confirmLabel: t('people.linkConfirm'),
      },
      () =>
        linkPerson({
          spaceId,
          personId: person.id,
          linkPersonRequest: {memberPersonId},
        }),
    );
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('people.link')}
      message={t('people.linkMessage', {name: person.name})}
      options={members.map(({id, name, photoUrl, email}) => ({
        value: id,
        label: name,
        subtitle: email ?? undefined,
        leading: <Avatar name={name} photoUrl={photoUrl} />,
      }))}
      value={undefined}
      onSelect={confirmLink}
    />
  );
}
