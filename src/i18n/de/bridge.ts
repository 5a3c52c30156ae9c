import type { bridge as english } from '../en/bridge';

export const bridge: typeof english = {};
