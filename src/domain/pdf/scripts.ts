export const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Whether `character` is Chinese or Japanese, whose lines break anywhere and whose words have no spaces. */
export function isUnspacedScript(character: string): boolean {
  const code = character.charCodeAt(0);
  if (code < 0x2e80) return false;
  const isHangul = code >= 0x3130 && code <= 0x318f;
  return (
    (code <= 0x9fff && !isHangul) || (code >= 0xf900 && code <= 0xfaff) || (code >= 0xff00 && code <= 0xff9f)
  );
}
