import type {ReactElement} from 'react';

import type {PostingState} from '../../hooks/usePosting';
import {Button, type ButtonProps} from '../atoms/Button';
import {Banner} from '../molecules/Banner';
import {PostingSheets} from './PostingSheets';

/** The Save button of a money form, with its refusal message and its sheets. */
export function PostingFooter({
  posting,
  ...buttonProps
}: ButtonProps & {posting: PostingState}): ReactElement {
  return (
    <>
      {posting.errorMessage ? (
        <Banner tone="negative" message={posting.errorMessage} />
      ) : null}
      <Button {...buttonProps} loading={posting.isSubmitting} />
      <PostingSheets posting={posting} />
    </>
  );
}
