import {useState} from 'react';
import {v7 as createUuid} from 'uuid';

import type {EntrySummary} from '../../api/generated';
import {useAttachReceipt} from '../../hooks/useAttachReceipt';
import type {PickedPhoto} from '../../services/PhotoPicker';
import type {ReceiptPhoto} from '../../utils/receipts';

export interface DraftReceipts {
  photos: ReceiptPhoto[];
  addDraft: (file: PickedPhoto) => void;
  removeDraft: (id: string) => void;
  /** Queues the uploads, once `entry` is saved or queued. */
  attachDrafts: (entry: Pick<EntrySummary, 'id' | 'note'>) => Promise<void>;
}

/** The photos picked for an entry that is not saved yet. */
export function useDraftReceipts(): DraftReceipts {
  const attachReceipt = useAttachReceipt();
  const [drafts, setDrafts] = useState<{id: string; file: PickedPhoto}[]>([]);
  return {
    photos: drafts.map(({id, file}) => ({
      id,
      status: 'draft',
      draftUri: file.uri,
    })),
    addDraft: file => {
      const draft = {id: createUuid(), file};
      setDrafts(current => [...current, draft]);
    },
    removeDraft: id =>
      setDrafts(current => current.filter(draft => draft.id !== id)),
    attachDrafts: async entry => {
      for (const {file} of drafts) {
        await attachReceipt(entry, file);
      }
    },
  };
}
