import {useContext} from 'react';

import {QueueContext} from '../store/queue/QueueContext';
import type {QueueSender} from '../store/queue/QueueSender';

export type Queue = Pick<
  QueueSender,
  'submit' | 'queueUpload' | 'undo' | 'discard' | 'resend' | 'retryNow'
>;

/** The offline queue. Its functions stay valid after the calling screen closes. */
export function useQueue(): Queue {
  const sender = useContext(QueueContext);
  if (!sender) {
    throw new Error('useQueue requires a StoreProvider');
  }
  return sender;
}
