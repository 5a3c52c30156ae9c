/** The Pharmazentralnummer (PZN) identifies a medicine package in Germany: 7 digits and a check digit. */
const PZN_LENGTH = 8;

/** Passes the check but is never assigned. */
const ZERO_PZN = '00000000';

/** A result of 10 marks an unassigned number and matches no digit. */
function calculatePznCheckDigit(digits: string): number {
  return [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index + 1), 0) % 11;
}

export function isValidPzn(text: string): boolean {
  return (
    /^\d{8}$/.test(text) &&
    text !== ZERO_PZN &&
    calculatePznCheckDigit(text.slice(0, -1)) === Number(text.slice(-1))
  );
}

/** Restores the leading zeros that plans, old packages and spreadsheets omit. The check digit is unaffected. */
export function padPzn(digits: string): string {
  return digits.padStart(PZN_LENGTH, '0');
}

type PznInput = { status: 'valid'; pzn: string } | { status: 'malformed' | 'wrongCheckDigit' };

/** Reads a typed PZN. All 8 digits are required, because an unfinished number can pass the check when padded. */
export function parsePznInput(text: string): PznInput {
  const pzn = /^(?:PZN)?[-:]?(\d{8})$/i.exec(text.replace(/\s/g, ''))?.[1];
  if (pzn === undefined) {
    return { status: 'malformed' };
  }
  return isValidPzn(pzn) ? { status: 'valid', pzn } : { status: 'wrongCheckDigit' };
}
