import type { draft as english } from '../en/draft';

export const draft: typeof english = {};
