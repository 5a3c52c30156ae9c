import type { StarterDefinition } from './starterDefinition';

export const SNIPPETS: StarterDefinition[] = [
  {
    id: '00049ef0-cb09-4cb4-8831-0335709ff60b',
    kind: 'snippet',
    name: ['Venöser Zugang', 'IV access'],
    outputPattern: [
      'Venöser Zugang {{groesse}} gelegt, {{punktionsort}}.',
      'IV cannula {{size}} placed, {{site}}.',
    ],
    sections: [
      {
        id: 'variables',
        title: '',
        items: [
          {
            id: ['groesse', 'size'],
            type: 'choice',
            required: true,
            label: ['Größe', 'Size'],
            options: ['14 G', '16 G', '17 G', '18 G', '20 G', '22 G', '24 G'],
          },
          { id: ['punktionsort', 'site'], type: 'variable', required: true, label: ['Punktionsort', 'Site'] },
        ],
      },
    ],
  },
  {
    id: '5d00cbd5-ed55-4efc-be4f-6b2066ecee0a',
    kind: 'snippet',
    name: ['Medikamentengabe', 'Medication given'],
    outputPattern: [
      '{{uhrzeit}} {{medikament}} {{dosis_mit_einheit}} {{applikationsweg}}',
      '{{time}} {{medication}} {{dose_with_unit}} {{route}}',
    ],
    sections: [
      {
        id: 'variables',
        title: '',
        items: [
          { id: ['uhrzeit', 'time'], type: 'time', required: true, label: ['Uhrzeit', 'Time'] },
          {
            id: ['medikament', 'medication'],
            type: 'variable',
            required: true,
            label: ['Medikament', 'Medication'],
          },
          {
            id: ['dosis_mit_einheit', 'dose_with_unit'],
            type: 'variable',
            required: true,
            label: ['Dosis mit Einheit', 'Dose with unit'],
          },
          {
            id: ['applikationsweg', 'route'],
            type: 'choice',
            required: true,
            label: ['Applikationsweg', 'Route'],
            options: [
              ['i.v.', 'IV'],
              ['i.o.', 'IO'],
              ['i.m.', 'IM'],
              ['p.o.', 'oral'],
              ['s.l.', 'sublingual'],
              'nasal',
              ['inhalativ', 'inhaled'],
            ],
          },
        ],
      },
    ],
  },
  {
    id: '59287a93-1e45-4a2c-90b2-678a004b2605',
    kind: 'snippet',
    name: ['Notarzt nachgefordert', 'Emergency physician requested'],
    outputPattern: [
      'Notarzt um {{uhrzeit}} Uhr nachgefordert.',
      'Emergency physician requested at {{time}}.',
    ],
    sections: [
      {
        id: 'variables',
        title: '',
        items: [{ id: ['uhrzeit', 'time'], type: 'time', required: true, label: ['Uhrzeit', 'Time'] }],
      },
    ],
  },
  {
    id: '33d28235-74c9-4e4e-bbd1-3247b2aebe95',
    kind: 'snippet',
    name: ['Voranmeldung', 'Hospital pre-alert'],
    outputPattern: ['Voranmeldung um {{uhrzeit}} Uhr: {{klinik}}.', 'Pre-alert at {{time}}: {{hospital}}.'],
    sections: [
      {
        id: 'variables',
        title: '',
        items: [
          { id: ['uhrzeit', 'time'], type: 'time', required: true, label: ['Uhrzeit', 'Time'] },
          { id: ['klinik', 'hospital'], type: 'variable', required: true, label: ['Klinik', 'Hospital'] },
        ],
      },
    ],
  },
  {
    id: 'e7a6e04c-b3c9-4955-bb4b-c2692db9ec17',
    kind: 'snippet',
    name: ['Wertsachen übergeben', 'Valuables handed over'],
    outputPattern: [
      'Wertsachen ({{gegenstaende}}) übergeben an {{empfaenger}}.',
      'Valuables ({{objects}}) handed to {{recipient}}.',
    ],
    sections: [
      {
        id: 'variables',
        title: '',
        items: [
          {
            id: ['gegenstaende', 'objects'],
            type: 'variable',
            required: true,
            label: ['Gegenstände', 'Objects'],
          },
          {
            id: ['empfaenger', 'recipient'],
            type: 'variable',
            required: true,
            label: ['Empfänger', 'Recipient'],
          },
        ],
      },
    ],
  },
  {
    id: '60bbd494-d7c1-46f8-96eb-80b195143d5c',
    kind: 'snippet',
    name: ['Transport ohne Zwischenfall', 'Uneventful transport'],
    outputPattern: [
      'Transport unter Überwachung ohne Zwischenfall.',
      'Transported under observation without incident.',
    ],
    sections: [],
  },
];
