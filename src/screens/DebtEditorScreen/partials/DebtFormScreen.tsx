import type {ReactElement, ReactNode} from 'react';

import {Banner} from '../../../components/molecules/Banner';
import {PostingFooter} from '../../../components/organisms/PostingFooter';
import {StackScreen} from '../../../components/templates/StackScreen';
import type {DebtEditor} from '../useDebtEditor';

interface DebtFormScreenProps {
  editor: DebtEditor;
  title: string;
  saveLabel: string;
  children: ReactNode;
}

/** Keeps the result sentence in view, above Save. */
export function DebtFormScreen({
  editor: {posting, resultSentence, save},
  title,
  saveLabel,
  children,
}: DebtFormScreenProps): ReactElement {
  return (
    <StackScreen
      title={title}
      dismissIcon="close"
      footer={
        <>
          {resultSentence && !posting.errorMessage ? (
            <Banner message={resultSentence} />
          ) : null}
          <PostingFooter posting={posting} label={saveLabel} onPress={save} />
        </>
      }>
      {children}
    </StackScreen>
  );
}
