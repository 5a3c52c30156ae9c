import { calculateNews2, calculateNews2Points, getNews2BandRange, type News2Inputs } from './news2';

const ZERO_POINT_INPUTS: News2Inputs = {
  respiratoryRate: 16,
  spo2: 98,
  hasSupplementalOxygen: false,
  systolicPressure: 120,
  pulse: 70,
  consciousness: 'alert',
  temperature: 37,
};

function calculateWith(overrides: Partial<News2Inputs>) {
  return calculateNews2({ ...ZERO_POINT_INPUTS, ...overrides });
}

test('scores rate 22, SpO2 95 on air, systolic 105, pulse 115, alert and 37.0 as 6, medium', () => {
  const result = calculateNews2({
    respiratoryRate: 22,
    spo2: 95,
    spo2Scale: 1,
    hasSupplementalOxygen: false,
    systolicPressure: 105,
    pulse: 115,
    consciousness: 'alert',
    temperature: 37.0,
  });

  expect(result).toMatchObject({ total: 6, band: 'medium', hasSingleParameterFlag: false });
});

test.each([
  [0, 3],
  [8, 3],
  [9, 1],
  [11, 1],
  [12, 0],
  [20, 0],
  [21, 2],
  [24, 2],
  [25, 3],
])('scores a respiratory rate of %d as %d', (respiratoryRate, expected) => {
  expect(calculateWith({ respiratoryRate }).total).toBe(expected);
});

test.each([
  [91, 3],
  [92, 2],
  [93, 2],
  [94, 1],
  [95, 1],
  [96, 0],
  [100, 0],
])('scores an SpO2 of %d as %d on scale 1, the default', (spo2, expected) => {
  expect(calculateWith({ spo2 }).total).toBe(expected);
});

test.each([
  [83, 3, 3],
  [84, 2, 2],
  [85, 2, 2],
  [86, 1, 1],
  [87, 1, 1],
  [88, 0, 0],
  [92, 0, 0],
  [93, 0, 1],
  [94, 0, 1],
  [95, 0, 2],
  [96, 0, 2],
  [97, 0, 3],
])(
  'scores an SpO2 of %d on scale 2 as %d on air and %d on oxygen',
  (spo2, expectedOnAir, expectedOnOxygen) => {
    const onAir = calculateWith({ spo2, spo2Scale: 2, hasSupplementalOxygen: false });
    const onOxygen = calculateWith({ spo2, spo2Scale: 2, hasSupplementalOxygen: true });

    expect([onAir.points.spo2, onOxygen.points.spo2]).toEqual([expectedOnAir, expectedOnOxygen]);
  },
);

test.each([
  { spo2Scale: 1, spo2: 98 },
  { spo2Scale: 2, spo2: 90 },
] as const)('adds 2 for oxygen on scale $spo2Scale', (inputs) => {
  expect(calculateWith({ ...inputs, hasSupplementalOxygen: true }).total).toBe(2);
});

test.each([
  [0, 3],
  [90, 3],
  [91, 2],
  [100, 2],
  [101, 1],
  [110, 1],
  [111, 0],
  [219, 0],
  [220, 3],
])('scores a systolic pressure of %d as %d', (systolicPressure, expected) => {
  expect(calculateWith({ systolicPressure }).total).toBe(expected);
});

test.each([
  [0, 3],
  [40, 3],
  [41, 1],
  [50, 1],
  [51, 0],
  [90, 0],
  [91, 1],
  [110, 1],
  [111, 2],
  [130, 2],
  [131, 3],
])('scores a pulse of %d as %d', (pulse, expected) => {
  expect(calculateWith({ pulse }).total).toBe(expected);
});

test.each([
  [24, 3],
  [35.0, 3],
  [35.1, 1],
  [36.0, 1],
  [36.1, 0],
  [38.0, 0],
  [38.1, 1],
  [39.0, 1],
  [39.1, 2],
])('scores a temperature of %d as %d', (temperature, expected) => {
  expect(calculateWith({ temperature }).total).toBe(expected);
});

test.each([
  ['alert', 0],
  ['confusion', 3],
  ['voice', 3],
  ['pain', 3],
  ['unresponsive', 3],
] as const)('scores the consciousness level %s as %d', (consciousness, expected) => {
  expect(calculateWith({ consciousness }).total).toBe(expected);
});

test.each([
  [0, 'low', {}],
  [4, 'low', { respiratoryRate: 22, pulse: 115 }],
  [5, 'medium', { respiratoryRate: 22, pulse: 115, spo2: 95 }],
  [6, 'medium', { respiratoryRate: 22, pulse: 115, spo2: 93 }],
  [7, 'high', { respiratoryRate: 22, pulse: 115, spo2: 93, temperature: 38.5 }],
])('classifies a total of %d as %s', (total, band, inputs) => {
  expect(calculateWith(inputs)).toMatchObject({ total, band, hasSingleParameterFlag: false });
});

test.each([
  [3, 'lowMedium', {}],
  [4, 'lowMedium', { spo2: 95 }],
  [5, 'medium', { spo2: 93 }],
  [7, 'high', { spo2: 93, respiratoryRate: 22 }],
])('classifies a total of %d as %s when one parameter scores 3', (total, band, inputs) => {
  expect(calculateWith({ ...inputs, pulse: 140 })).toMatchObject({
    total,
    band,
    hasSingleParameterFlag: true,
  });
});

test.each([
  [4, '0–4'],
  [5, '5–6'],
  [7, '7–20'],
])('places a total of %d in the range %s', (total, expected) => {
  expect(getNews2BandRange(total)).toBe(expected);
});

test('gives points only to the parameters that are present', () => {
  expect(calculateNews2Points({ pulse: 115 })).toEqual({ pulse: 2 });
});

test('gives no SpO2 points on scale 2 until air or oxygen is chosen', () => {
  expect(calculateNews2Points({ spo2: 97, spo2Scale: 2 }).spo2).toBeUndefined();
});
