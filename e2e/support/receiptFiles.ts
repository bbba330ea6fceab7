import {DEMO_RECEIPTS} from '../../dev/demo/receipts';
import {drawReceipt} from '../../dev/drawReceipt';

export const RECEIPT_FILES = DEMO_RECEIPTS.map(content => ({
  name: 'receipt.png',
  mimeType: 'image/png',
  buffer: drawReceipt(content),
}));

export const PDF_FILE = {
  name: 'invoice.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};

/** Only the server can tell that this is not an image. */
export const MISNAMED_FILE = {
  ...PDF_FILE,
  name: 'invoice.jpg',
  mimeType: 'image/jpeg',
};
