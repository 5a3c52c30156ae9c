import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { padPzn } from './pzn';

/** A code holds at most 1,400 bytes, and a plan at most 5 pages. */
const MAX_PAYLOAD_LENGTH = 20_000;
const MAX_PAGE_COUNT = 20;

interface DoseSchedule {
  morning?: string;
  noon?: string;
  evening?: string;
  night?: string;
}

/** The heading above an entry. The words of a free-text heading are discarded. */
export interface PlanHeading {
  sectionCode?: string;
  hasFreeTextHeading: boolean;
}

export interface PlanMedication extends PlanHeading {
  /** As on the plan, so the check digit can be wrong. */
  pzn?: string;
  name?: string;
  ingredients: { name?: string; strength?: string }[];
  dose?: DoseSchedule;
  doseText?: string;
  doseUnitCode?: string;
  doseUnitText?: string;
  isWeekly: boolean;
  /** 1 is Monday, 7 is Sunday. */
  weekday?: number;
  /** Whether free text that concerns the entry was discarded. */
  hasNote: boolean;
  isCompounded: boolean;
}

export interface MedicationPlanPage {
  /** Shared by the pages of one printout. */
  printoutId?: string;
  pageNumber: number;
  pageCount: number;
  medications: PlanMedication[];
  /** The number of discarded free-text lines, and the codes of the headings above them. */
  freeTextCount: number;
  freeTextSectionCodes: string[];
}

const WEEKLY_SECTION_CODE = '425';

function parseRootElement(payload: string): XmlElement | undefined {
  // Scanners can add a symbology identifier, and printers can pad with control characters.
  const xml = payload.replace(/^\]d\d/, '').replace(/[\x00-\x1f]/g, ' ');
  try {
    return parseXml(xml.trim()).root ?? undefined;
  } catch {
    // The error quotes the payload, which holds patient data.
    return undefined;
  }
}

function getLocalName(element: XmlElement): string {
  return element.name.slice(element.name.indexOf(':') + 1);
}

/** Returns the descendants of `parent` that have one of `names`, in document order. */
function findElements(parent: XmlElement, names: readonly string[]): XmlElement[] {
  return parent.children
    .filter((child) => child instanceof XmlElement)
    .flatMap((child) => (names.includes(getLocalName(child)) ? [child] : findElements(child, names)));
}

/** Returns the value on one line (`~` is the format's line break), or undefined if it is blank. */
function readAttribute(element: XmlElement | undefined, name: string): string | undefined {
  return element?.attributes[name]?.replace(/[~\s]+/g, ' ').trim() || undefined;
}

function getSection({ parent }: XmlElement): XmlElement | undefined {
  return parent instanceof XmlElement && getLocalName(parent) === 'S' ? parent : undefined;
}

function readHeading(entry: XmlElement): PlanHeading {
  const section = getSection(entry);
  const codeAttribute = readAttribute(section, 'c');
  const sectionCode = codeAttribute?.match(/^\d{3}$/)?.[0];
  return {
    sectionCode,
    hasFreeTextHeading: readAttribute(section, 't') !== undefined || codeAttribute !== sectionCode,
  };
}

function hasDiscardedText(entry: XmlElement): boolean {
  return readHeading(entry).hasFreeTextHeading || ['i', 'x'].some((name) => readAttribute(entry, name));
}

function readPzn(entry: XmlElement): string | undefined {
  const digits = readAttribute(entry, 'p')?.match(/^0*([1-9]\d*)$/)?.[1];
  return digits && padPzn(digits);
}

function readDoseSchedule(entry: XmlElement): DoseSchedule | undefined {
  const schedule = {
    morning: readAttribute(entry, 'm'),
    noon: readAttribute(entry, 'd'),
    evening: readAttribute(entry, 'v'),
    night: readAttribute(entry, 'h'),
  };
  return Object.values(schedule).some(Boolean) ? schedule : undefined;
}

function readDoseUnit(entry: XmlElement): Pick<PlanMedication, 'doseUnitCode' | 'doseUnitText'> {
  const unit = readAttribute(entry, 'du');
  const doseUnitText = readAttribute(entry, 'dud');
  // A code is one character. Some programs write the unit's name in its place.
  return unit?.length === 1 ? { doseUnitCode: unit, doseUnitText } : { doseUnitText: doseUnitText ?? unit };
}

function readMedication(entry: XmlElement): PlanMedication {
  const heading = readHeading(entry);
  const weekdayAttribute = readAttribute(entry, 'wo');
  const weekdayDigit = weekdayAttribute?.match(/^[1-7]$/)?.[0];
  return {
    pzn: readPzn(entry),
    name: readAttribute(entry, 'a'),
    ingredients: findElements(entry, ['W']).map((ingredient) => ({
      name: readAttribute(ingredient, 'w'),
      strength: readAttribute(ingredient, 's'),
    })),
    dose: readDoseSchedule(entry),
    doseText: readAttribute(entry, 't'),
    ...readDoseUnit(entry),
    isWeekly: weekdayAttribute !== undefined || heading.sectionCode === WEEKLY_SECTION_CODE,
    weekday: weekdayDigit ? Number(weekdayDigit) : undefined,
    ...heading,
    hasNote: hasDiscardedText(entry) || weekdayAttribute !== weekdayDigit,
    isCompounded: false,
  };
}

function readCompoundedPreparation(entry: XmlElement): PlanMedication {
  const heading = readHeading(entry);
  return {
    name: readAttribute(entry, 't'),
    ingredients: [],
    isWeekly: heading.sectionCode === WEEKLY_SECTION_CODE,
    ...heading,
    hasNote: hasDiscardedText(entry),
    isCompounded: true,
  };
}

type Pagination = Pick<MedicationPlanPage, 'printoutId' | 'pageNumber' | 'pageCount'>;

function readPagination(root: XmlElement): Pagination | undefined {
  const printoutId = readAttribute(root, 'U');
  const pageNumber = Number(readAttribute(root, 'a') ?? 1);
  const pageCount = Number(readAttribute(root, 'z') ?? 1);
  const isInRange = pageNumber >= 1 && pageNumber <= pageCount && pageCount <= MAX_PAGE_COUNT;
  const canMatchPages = pageCount === 1 || printoutId !== undefined;
  return [pageNumber, pageCount].every(Number.isInteger) && isInRange && canMatchPages
    ? { printoutId, pageNumber, pageCount }
    : undefined;
}

/**
 * Reads one page of a German medication plan (Bundeseinheitlicher Medikationsplan, KBV Anlage 3). Only the
 * fields of the result are copied: patient, prescriber, indications and notes never leave this function.
 * Returns undefined for a truncated or foreign `payload`.
 */
export function parseMedicationPlan(payload: string): MedicationPlanPage | undefined {
  const root = payload.length <= MAX_PAYLOAD_LENGTH ? parseRootElement(payload) : undefined;
  if (!root || getLocalName(root) !== 'MP' || readAttribute(root, 'v') === undefined) {
    return undefined;
  }
  const pagination = readPagination(root);
  if (!pagination) {
    return undefined;
  }
  const freeTextLines = findElements(root, ['X']);
  return {
    ...pagination,
    medications: findElements(root, ['M', 'R']).map((entry) =>
      getLocalName(entry) === 'M' ? readMedication(entry) : readCompoundedPreparation(entry),
    ),
    freeTextCount: freeTextLines.length,
    freeTextSectionCodes: freeTextLines.flatMap((line) => readHeading(line).sectionCode ?? []),
  };
}
