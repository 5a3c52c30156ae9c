import type { ItemDefinition } from './starterDefinition';

export const PATIENT_ITEMS: ItemDefinition[] = [
  {
    id: ['geschlecht', 'sex'],
    type: 'choice',
    label: ['Geschlecht', 'Sex'],
    options: [
      ['weiblich', 'female'],
      ['männlich', 'male'],
      ['divers', 'other'],
    ],
  },
  {
    id: ['alter_in_jahren', 'age_in_years'],
    type: 'number',
    label: ['Alter in Jahren', 'Age in years'],
    min: 0,
    max: 125,
  },
];
