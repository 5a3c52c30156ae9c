import { type } from 'arktype';

export const DRAFT_TTL_RANGE_MIN = { min: 5, max: 240 } as const;

/** Interval between HID reports for each typing speed. */
export const TYPE_DELAYS_MS = { slow: 20, normal: 8, fast: 4 } as const;

export const TARGET_OS_VALUES = ['windows', 'macos', 'ipados', 'linux'] as const;

export const settingsSchema = type({
  draftTtlMin: type('number.integer').atLeast(DRAFT_TTL_RANGE_MIN.min).atMost(DRAFT_TTL_RANGE_MIN.max),
  targetOs: type.enumerated(...TARGET_OS_VALUES),
  layout: "'de'",
  /** Whether an Apple target exchanges the `<` and `^` keys. */
  swapIsoKeys: 'boolean',
  typeDelayMs: 'number.integer > 0',
  acceptedTermsVersion: 'string',
});

export type Settings = typeof settingsSchema.infer;

export const DEFAULT_SETTINGS: Settings = {
  draftTtlMin: 30,
  targetOs: 'windows',
  layout: 'de',
  swapIsoKeys: false,
  typeDelayMs: TYPE_DELAYS_MS.normal,
  acceptedTermsVersion: '',
};
