import type { send as english } from '../en/send';

export const send: typeof english = {};
