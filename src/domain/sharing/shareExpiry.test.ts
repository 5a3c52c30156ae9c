import { getLocalExpiryMs, getRemainingMinutes } from './shareExpiry';

test.each([
  ['keeps the expiry time of the relay', 80_000_000, 80_000_000],
  ['limits the lifetime to 24 hours when the clock is behind', 90_000_000, 86_400_000],
  ['assumes 24 hours when the clock is more than a day ahead', -1, 86_400_000],
])('%s', (_name, relayExpiryMs, expectedExpiryMs) => {
  expect(getLocalExpiryMs(relayExpiryMs, 0)).toBe(expectedExpiryMs);
});

test.each([
  [86_400_000, 1439],
  [1, 0],
  [0, -1],
])('counts %i ms as %i remaining minutes', (remainingMs, expectedMinutes) => {
  expect(getRemainingMinutes(remainingMs, 0)).toBe(expectedMinutes);
});
