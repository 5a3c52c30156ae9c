const NAME_PATTERNS = [
  ['removed', /^$/],
  ['tab', /^\t$/],
  ['space', /^ $/],
  ['lineBreak', /^\n$/],
  ['specialLineBreak', /^[\v\f\u0085\u2028\u2029]$/],
  ['specialSpace', /^\p{Space_Separator}$/u],
  ['invisible', /^[\p{Control}\p{Default_Ignorable_Code_Point}]+$/u],
] as const;

/** Returns a name for a character that shows nothing on screen, or undefined for a visible one. */
export function findBlankCharacterName(character: string): (typeof NAME_PATTERNS)[number][0] | undefined {
  return NAME_PATTERNS.find(([, pattern]) => pattern.test(character))?.[0];
}
