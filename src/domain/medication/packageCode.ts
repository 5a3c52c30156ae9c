import { isValidPzn, padPzn } from './pzn';

/** A package's Data Matrix holds about 100 characters. */
const MAX_PAYLOAD_LENGTH = 500;
const GROUP_SEPARATOR = '\x1d';

/** One GS1 element: an application identifier of predefined length, or any other up to the next separator. */
const GS1_ELEMENT = /00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14}|[^\x1d]+/g;

function sumWeighted(values: readonly number[], getWeight: (index: number) => number): number {
  return values.reduce((sum, value, index) => sum + value * getWeight(index), 0);
}

function isValidGtin(gtin: string): boolean {
  const weightedSum = sumWeighted([...gtin].map(Number), (index) => (index % 2 === 0 ? 3 : 1));
  return /^\d{14}$/.test(gtin) && weightedSum % 10 === 0;
}

/** A German NTIN is a GTIN of `04150`, the PZN and a check digit. */
function readNtin(gtin: string): string | undefined {
  return isValidGtin(gtin) ? /^04150(\d{8})/.exec(gtin)?.[1] : undefined;
}

/** A German PPN is `11`, the PZN and two check digits. */
function readPpn(ppn: string): string | undefined {
  const characterCodes = [...ppn.slice(0, -2)].map((character) => character.charCodeAt(0));
  const checksum = sumWeighted(characterCodes, (index) => index + 2) % 97;
  return checksum === Number(ppn.slice(-2)) ? /^11(\d{8})\d{2}$/.exec(ppn)?.[1] : undefined;
}

/** Each reader returns the PZNs that `code` holds in its syntax, with the PZN's own check digit unverified. */
type PznCandidates = (string | undefined)[];

/** The prefix is required, because some EAN-8 codes pass the PZN check. */
function readCode39(code: string): PznCandidates {
  const digits = /^\*?(?:PZN\s*[-:]?|-)\s*(\d{7,8})\*?$/.exec(code)?.[1];
  return digits ? [padPzn(digits)] : [];
}

function readEan13(code: string): PznCandidates {
  return [readNtin(code.padStart(14, '0'))];
}

function readIfaCode(code: string): PznCandidates {
  const content = code.replace(/^(?:\[\)>\x1e?)?06\x1d?/, '').replace(/[\x1e\x04]+$/, '');
  // Without separators, only the fixed-length fields at the start have known boundaries.
  const fields = content.includes(GROUP_SEPARATOR)
    ? content.split(GROUP_SEPARATOR)
    : (/^(?:D\d{6})?(9N\d{12}|8P\d{14})/.exec(content)?.slice(1) ?? []);
  return [...findValues(fields, '9N').map(readPpn), ...findValues(fields, '8P').map(readNtin)];
}

function readGs1Code(code: string): PznCandidates {
  const content = code.startsWith('(') ? code.replace(/\((\d{2,4})\)/g, `${GROUP_SEPARATOR}$1`) : code;
  const elements = content.match(GS1_ELEMENT) ?? [];
  const gtins = findValues(elements, '01');
  if (gtins.length === 0 || !gtins.every(isValidGtin)) {
    return [];
  }
  return [...gtins.map(readNtin), ...findValues(elements, '710')];
}

function findValues(fields: readonly string[], identifier: string): string[] {
  return fields
    .filter((field) => field.startsWith(identifier))
    .map((field) => field.slice(identifier.length));
}

/**
 * Returns the 8-digit PZN of a package's Code 39, EAN-13 or Data Matrix (IFA or GS1 syntax). Returns undefined for
 * a foreign code, a wrong check digit, or fields that name different PZNs.
 */
export function parsePackageCode(payload: string): string | undefined {
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    return undefined;
  }
  // Scanners can prepend a symbology identifier, such as `]d2`.
  const code = payload.trim().replace(/^\][A-Za-z]\d/, '');
  const pzns = [readCode39, readEan13, readIfaCode, readGs1Code]
    .flatMap((readCandidates) => readCandidates(code))
    .filter((pzn) => pzn !== undefined);
  return new Set(pzns).size === 1 ? pzns.find(isValidPzn) : undefined;
}
