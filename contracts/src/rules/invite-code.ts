/** Leaves out characters that are misread on paper: 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, U and V. */
export const INVITE_ALPHABET = "ACDEFGHJKMNPRTWXY34679";
export const INVITE_LENGTH = 8;

/** Drops what people add when they type or paste a code: spaces and any kind of dash. */
export function bareCode(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015-]/g, "").toUpperCase();
}

export function readableCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function inviteLink(publicUrl: string, code: string): string {
  return `${publicUrl}/join#code=${code}`;
}
