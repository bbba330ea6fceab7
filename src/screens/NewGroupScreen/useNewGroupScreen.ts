import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';

import {useCreateSpaceMutation} from '../../api/generated';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {useSpaces} from '../../hooks/useSpaces';
import {groupSchema, type GroupValues} from '../../utils/groupSchema';

interface NewGroupModel {
  control: Control<GroupValues>;
  isSubmitting: boolean;
  error: unknown;
  submit: () => void;
}

export function useNewGroupScreen(): NewGroupModel {
  const navigation = useNavigation();
  const {enterSpace} = useSpaces();
  const {timeZone} = useCurrentUser();
  const [createSpace, {error}] = useCreateSpaceMutation();
  // One id for the screen, so that a retry after a lost response creates no second group.
  const [id] = useState(() => generateUuid());
  const {control, formState, handleSubmit} = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: {name: '', purpose: 'business', timeZone},
  });
  const {skipPrompt} = useDiscardPrompt(formState.isDirty);

  const submit = handleSubmit(async values => {
    const {data: space} = await createSpace({
      createSpaceRequest: {id, ...values},
    });
    if (space) {
      skipPrompt();
      enterSpace(space);
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
    }
  });

  return {control, isSubmitting: formState.isSubmitting, error, submit};
}
