import { limits } from '../limits';

/** Excludes the lookalike characters 0, O, 1, I and L. */
export const inviteCodeAlphabet = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const codeInLink = new RegExp(`(?:/join/|[?&]invite=)([A-Z0-9]{${limits.inviteCodeLength}})`, 'i');

/** Returns the code in `input`, which is a typed code or any text that contains an invite link. */
export function normalizeInviteCode(input: string) {
  const text = input.normalize('NFKC');
  const code = codeInLink.exec(text)?.[1] ?? text.replace(/[^\p{L}\p{N}]/gu, '');
  return code.toUpperCase();
}
