export const CODE_LENGTH = 6;

/** Returns up to six digits. Pasted text may hold other numbers beside the code. */
export function parseCode(text: string): string {
  const [code = text] = text.match(/\b\d{3}[\s-]?\d{3}\b/) ?? [];
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
