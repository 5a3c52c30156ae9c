import type { scoreLabels as english } from '../en/scoreLabels';

export const scoreLabels: typeof english = {};
