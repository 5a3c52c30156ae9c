/** Holds the keys that differ between layouts. It has no Enter, which could submit a form on the target. */
export const TEST_LINE = 'Test: yz YZ äöü ÄÖÜ ß <> @ € µg 37,0 °C 120/80';
