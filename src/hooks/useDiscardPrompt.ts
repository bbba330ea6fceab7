import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirmDiscard} from './useConfirmDiscard';

export interface DiscardPrompt {
  /** Goes back without asking, once the input is saved. */
  closeScreen: () => void;
  /** Lets the next navigation remove the screen without asking. */
  skipPrompt: () => void;
}

/** Asks before a back button or gesture removes a screen with unsaved input. */
export function useDiscardPrompt(
  isDirty: boolean,
  title?: string,
): DiscardPrompt {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(title);
  const isPromptSkipped = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isPromptSkipped.current || (await confirmDiscard())) {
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
