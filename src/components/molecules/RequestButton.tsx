import type {ReactElement} from 'react';

import {getErrorMessage} from '../../api/errors';
import {Button, type ButtonProps} from '../atoms/Button';
import {Column} from '../atoms/Column';
import {Banner} from './Banner';

/** A button that sends a request, under the message of the request's failure. */
export function RequestButton({
  error,
  ...buttonProps
}: ButtonProps & {error: unknown}): ReactElement {
  return (
    <Column gap="sm">
      {error ? (
        <Banner tone="negative" message={getErrorMessage(error)} />
      ) : null}
      <Button {...buttonProps} />
    </Column>
  );
}
