export const scoreLabels = {
  names: {
    news2: 'NEWS2',
    gcs: 'GCS',
    lams: 'LAMS',
    ecgAxis: 'ECG axis',
    bmi: 'BMI',
    packYears: 'Pack-years',
  },
  news2Bands: { low: 'low', lowMedium: 'low-medium', medium: 'medium', high: 'high' },
  bmiBands: {
    underweight: 'underweight',
    normal: 'normal range',
    preObesity: 'pre-obesity',
    obesityClass1: 'obesity class I',
    obesityClass2: 'obesity class II',
    obesityClass3: 'obesity class III',
  },
  ecgAxisBands: {
    normal: 'normal',
    left: 'left axis deviation',
    right: 'right axis deviation',
    extreme: 'extreme axis deviation',
  },
  spo2Scale2: 'SpO2 scale 2',
  notTestable: 'not testable',
};
