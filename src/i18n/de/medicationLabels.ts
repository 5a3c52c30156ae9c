import type { medicationLabels as english } from '../en/medicationLabels';

export const medicationLabels: typeof english = {};
