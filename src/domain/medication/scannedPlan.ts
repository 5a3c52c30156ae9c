import type { MedicationPlanPage } from './medicationPlan';

/** The pages of one printout that were scanned so far. */
export interface ScannedPlan {
  id: string;
  pageCount: number;
  pages: MedicationPlanPage[];
}

/** Contents are compared too, because a program can reuse a printout id for a changed plan. */
export function isPageOfPlan(page: MedicationPlanPage, plan: ScannedPlan): boolean {
  return plan.pages.every((scannedPage) =>
    scannedPage.pageNumber === page.pageNumber
      ? JSON.stringify(scannedPage) === JSON.stringify(page)
      : scannedPage.printoutId === page.printoutId && scannedPage.pageCount === page.pageCount,
  );
}

export function hasPage(plan: ScannedPlan, pageNumber: number): boolean {
  return plan.pages.some((page) => page.pageNumber === pageNumber);
}

export function addPage(plan: ScannedPlan, page: MedicationPlanPage): ScannedPlan {
  return hasPage(plan, page.pageNumber) ? plan : { ...plan, pages: [...plan.pages, page] };
}

export function getMissingPageNumbers(plan: ScannedPlan): number[] {
  const pageNumbers = Array.from({ length: plan.pageCount }, (_, index) => index + 1);
  return pageNumbers.filter((pageNumber) => !hasPage(plan, pageNumber));
}

export function countPlanEntries(plan: ScannedPlan): number {
  return plan.pages.reduce((sum, page) => sum + page.medications.length, 0);
}

export function countFreeTextLines(plan: ScannedPlan): number {
  return plan.pages.reduce((sum, page) => sum + page.freeTextCount, 0);
}
