import {getErrorMessage} from '../api/errors';
import type {Receipt} from '../api/generated';
import {i18n} from '../i18n/i18n';
import type {PickedPhoto} from '../services/PhotoPicker';
import type {QueuedOperation} from '../store/queue/types';

// These limits match the server's.
export const MAX_RECEIPT_COUNT = 3;
export const RECEIPT_SIDE_PIXELS = 2048;
/** 8 MiB, less the multipart framing. */
const MAX_FILE_BYTES = 8 * 1024 * 1024 - 1024;
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** A photo of an entry. With neither URLs nor `draftUri`, its file is in the `PhotoStore`. */
export interface ReceiptPhoto extends Partial<Receipt> {
  id: string;
  status: 'draft' | 'pending' | 'refused' | 'saved';
  /** The picked file, while the entry is still in its editor. */
  draftUri?: string;
  /** Why the upload was refused. */
  reason?: string;
}

/** The refusal that the server would give, as far as the file's type and size tell. */
export function findPhotoError({
  type,
  size = 0,
}: PickedPhoto): string | undefined {
  if (!IMAGE_TYPES.includes(type)) {
    return i18n.t('errors:invalid_image');
  }
  return size > MAX_FILE_BYTES ? i18n.t('receipts:tooLarge') : undefined;
}

function toReceiptPhoto({id, status, error}: QueuedOperation): ReceiptPhoto {
  return status === 'refused'
    ? {id, status, reason: getErrorMessage(error)}
    : {id, status: status === 'queued' ? 'pending' : 'saved'};
}

/** The server's receipts, then the uploads that they do not include yet. */
export function listReceiptPhotos(
  entryId: string,
  receipts: Receipt[],
  queue: QueuedOperation[],
): ReceiptPhoto[] {
  const uploads = queue.filter(
    ({id, preview}) =>
      preview.receipt?.entryId === entryId &&
      !receipts.some(receipt => receipt.id === id),
  );
  return [
    ...receipts.map(receipt => ({...receipt, status: 'saved' as const})),
    ...uploads.map(toReceiptPhoto),
  ];
}
