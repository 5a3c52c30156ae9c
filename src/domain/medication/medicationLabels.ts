/** The generated words of medication lines, in the report's language. */
export interface MedicationLabels {
  headings: {
    plan: string;
    otherPlan: string;
    excerpt: string;
    freeText: string;
    otherPlanEntries: string;
    packages: string;
    medications: string;
    otherMedications: string;
  };
  /** By the heading codes and dose unit codes of the KBV key tables. */
  sections: Record<string, string>;
  doseUnits: Record<string, string>;
  /** Monday first. */
  weekdays: readonly string[];
  intakeTags: { asNeeded: string; weekly: string; discontinued: string };
  remarks: { note: string; unreadable: string; invalidPzn: string };
  /** Introduces the dose of a discontinued medication. */
  previously: string;
  unit: string;
  unnamed: string;
  formatUnknownSection(sectionCode: string): string;
  formatUnknownDoseUnit(doseUnitCode: string): string;
  formatMissingPages(pageNumbers: readonly number[], pageCount: number): string;
  formatFreeTextCount(lineCount: number): string;
}
