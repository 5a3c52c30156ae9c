/** Holds the keys that differ between layouts. It has no Enter, which could submit a form on the target. */
export const TEST_LINE = 'yz YZ äöü ÄÖÜ ß <> @ € µg °C 120/80';
