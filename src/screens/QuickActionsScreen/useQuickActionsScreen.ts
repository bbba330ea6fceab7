import {useState} from 'react';

import {getErrorMessage} from '../../api/errors';
import {
  useGetHomeQuery,
  useSetQuickActionsMutation,
  type QuickAction,
} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {
  listAvailableQuickActions,
  resolveQuickActions,
} from '../HomeScreen/quickActions';

interface QuickActionsScreenModel {
  query: QueryResult<unknown>;
  chosenActions: QuickAction[];
  otherActions: QuickAction[];
  setActions: (actions: QuickAction[]) => void;
  save: () => Promise<void>;
  isSaving: boolean;
  errorMessage: string | undefined;
}

export function useQuickActionsScreen(): QuickActionsScreenModel {
  const currentSpace = useCurrentSpace();
  const {spaceId} = currentSpace;
  const query = useGetHomeQuery({spaceId});
  const [setQuickActions, {error, isLoading}] = useSetQuickActionsMutation();
  const [editedActions, setActions] = useState<QuickAction[]>();

  const savedActions = resolveQuickActions(
    query.currentData?.quickActions ?? [],
    currentSpace,
  ).map(({action}) => action);
  const chosenActions = editedActions ?? savedActions;
  const {closeScreen} = useDiscardPrompt(
    chosenActions.join() !== savedActions.join(),
  );

  async function save(): Promise<void> {
    const result = await setQuickActions({
      spaceId,
      quickActions: {actions: chosenActions},
    });
    if (!result.error) {
      closeScreen();
    }
  }

  return {
    query,
    chosenActions,
    otherActions: listAvailableQuickActions(currentSpace)
      .map(({action}) => action)
      .filter(action => !chosenActions.includes(action)),
    setActions,
    save,
    isSaving: isLoading,
    errorMessage: error && getErrorMessage(error),
  };
}
