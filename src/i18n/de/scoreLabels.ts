import type { scoreLabels as english } from '../en/scoreLabels';

export const scoreLabels: typeof english = {
  names: {
    news2: 'NEWS2',
    gcs: 'GCS',
    lams: 'LAMS',
    ecgAxis: 'Herzachse',
    bmi: 'BMI',
    packYears: 'Pack-Years',
  },
  news2Bands: { low: 'niedrig', lowMedium: 'niedrig-mittel', medium: 'mittel', high: 'hoch' },
  bmiBands: {
    underweight: 'Untergewicht',
    normal: 'Normalgewicht',
    preObesity: 'Präadipositas',
    obesityClass1: 'Adipositas Grad I',
    obesityClass2: 'Adipositas Grad II',
    obesityClass3: 'Adipositas Grad III',
  },
  ecgAxisBands: {
    normal: 'normal',
    // Not "Linkstyp": that axis type spans -30° to +30° and lies inside the normal band.
    left: 'Linksachsenabweichung',
    right: 'Rechtsachsenabweichung',
    extreme: 'extreme Achsenabweichung',
  },
  spo2Scale2: 'SpO2-Skala 2',
  notTestable: 'nicht testbar',
};
