const INVITE_LINK_PATTERN = /\/join\/([\w-]{24})(?![\w-])/;

/** Finds the token of an invite link in scanned or pasted text, such as a whole chat message. */
export function findInviteToken(text: string): string | undefined {
  return INVITE_LINK_PATTERN.exec(text)?.[1];
}
