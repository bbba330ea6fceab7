import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirmDiscard} from './useConfirmDiscard';

export interface DiscardPrompt {
  /** Goes back without asking, once the input is saved. */
  closeScreen: () => void;
  /** Lets the next navigation remove the screen without asking. */
  skipPrompt: () => void;
}

export interface DiscardPromptOptions {
  title?: string;
  /** Keeps the screen open: the save can no longer be discarded, and only the screen can show its refusal. */
  isSaving?: boolean;
}

/** Asks before a back button or gesture removes a screen with unsaved input. */
export function useDiscardPrompt(
  isDirty: boolean,
  {title, isSaving = false}: DiscardPromptOptions = {},
): DiscardPrompt {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(title);
  const isPromptSkipped = useRef(false);

  usePreventRemove(isDirty || isSaving, async ({data}) => {
    if (isPromptSkipped.current || (!isSaving && (await confirmDiscard()))) {
      navigation.dispatch(data.action);
    }
  });

  function skipPrompt(): void {
    isPromptSkipped.current = true;
  }

  function closeScreen(): void {
    skipPrompt();
    // A save can finish after the user has already left.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {closeScreen, skipPrompt};
}
