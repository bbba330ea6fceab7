import type {ReactElement} from 'react';

import {Text} from './Text';

/** A validation or request error; renders nothing without a message. */
export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="negative">
      {message}
    </Text>
  );
}
