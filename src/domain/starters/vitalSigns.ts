import type { ItemDefinition, SectionDefinition } from './starterDefinition';

const MONITORED_VALUES: ItemDefinition[] = [
  {
    id: ['atemfrequenz', 'respiratory_rate'],
    type: 'number',
    label: ['Atemfrequenz', 'Respiratory rate'],
    unit: '/min',
    min: 0,
    max: 100,
    scoreInput: 'respiratoryRate',
  },
  { id: 'spo2', type: 'number', label: 'SpO2', unit: '%', min: 0, max: 100, scoreInput: 'spo2' },
  {
    id: ['rr_systolisch', 'systolic_bp'],
    type: 'number',
    label: ['RR systolisch', 'Systolic BP'],
    unit: 'mmHg',
    min: 0,
    max: 350,
    scoreInput: 'systolicPressure',
  },
  {
    id: ['rr_diastolisch', 'diastolic_bp'],
    type: 'number',
    label: ['RR diastolisch', 'Diastolic BP'],
    unit: 'mmHg',
    min: 0,
    max: 250,
  },
  {
    id: ['puls', 'pulse'],
    type: 'number',
    label: ['Puls', 'Pulse'],
    unit: '/min',
    min: 0,
    max: 350,
    scoreInput: 'pulse',
  },
  {
    id: ['temperatur', 'temperature'],
    type: 'number',
    label: ['Temperatur', 'Temperature'],
    unit: '°C',
    min: 10,
    max: 47,
    scoreInput: 'temperature',
  },
  {
    id: ['blutzucker', 'blood_glucose'],
    type: 'number',
    label: ['Blutzucker', 'Blood glucose'],
    unit: 'mg/dl',
    min: 10,
    max: 1500,
  },
  {
    id: ['schmerz_nrs', 'pain_nrs'],
    type: 'number',
    label: ['Schmerz (NRS)', 'Pain (NRS)'],
    min: 0,
    max: 10,
  },
];

const MEASUREMENT_TIME: ItemDefinition = {
  id: ['gemessen_um', 'measured_at'],
  type: 'time',
  label: ['Gemessen um', 'Measured at'],
};

export const VITAL_SIGNS_SECTION: SectionDefinition = {
  id: ['vitalwerte', 'vital_signs'],
  title: ['Vitalwerte', 'Vital signs'],
  insertSources: ['news2'],
  items: [...MONITORED_VALUES, MEASUREMENT_TIME],
};

export const REPEAT_VITAL_SIGNS_SECTION: SectionDefinition = {
  id: ['vitalwerte_im_verlauf', 'repeat_vital_signs'],
  title: ['Vitalwerte im Verlauf', 'Repeat vital signs'],
  shortTitle: ['Kontrolle', 'Repeat'],
  insertSources: ['news2'],
  items: [{ ...MEASUREMENT_TIME, required: true }, ...MONITORED_VALUES],
};
