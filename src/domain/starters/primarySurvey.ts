import type { SectionDefinition } from './starterDefinition';

/**
 * xABCDE. A confirmed finding prints without its label, so each normal text names its subject. What is not
 * examined in every patient, such as the ECG, is a choice, which "Confirm remaining" never sets.
 */
export const PRIMARY_SURVEY_SECTIONS: SectionDefinition[] = [
  {
    id: ['kritische_blutung', 'critical_bleeding'],
    title: ['x - Kritische Blutung', 'x - Critical bleeding'],
    shortTitle: 'x',
    items: [
      {
        id: ['aeussere_blutung', 'external_bleeding'],
        type: 'finding',
        label: ['Äußere Blutung', 'External bleeding'],
        normalText: ['Keine kritische äußere Blutung', 'No critical external bleeding'],
        options: [
          ['spritzend', 'spurting'],
          ['stark fließend', 'flowing heavily'],
          ['gestillt', 'controlled'],
        ],
      },
    ],
  },
  {
    id: ['atemweg', 'airway'],
    title: ['A - Atemweg', 'A - Airway'],
    shortTitle: 'A',
    items: [
      {
        id: ['atemwege', 'airway_patency'],
        type: 'finding',
        label: ['Atemwege', 'Airway'],
        normalText: ['Atemwege frei', 'Airway patent'],
        options: [
          ['gefährdet', 'at risk'],
          ['verlegt', 'obstructed'],
          ['Stridor', 'stridor'],
        ],
      },
    ],
  },
  {
    id: ['atmung', 'breathing'],
    title: ['B - Atmung', 'B - Breathing'],
    shortTitle: 'B',
    items: [
      {
        id: ['atemmuster', 'breathing_pattern'],
        type: 'finding',
        label: ['Atmung', 'Breathing'],
        normalText: ['Eupnoe', 'Breathing unlaboured'],
        options: [
          ['Dyspnoe', 'dyspnoea'],
          ['Tachypnoe', 'tachypnoea'],
          ['Bradypnoe', 'bradypnoea'],
          ['Apnoe', 'apnoea'],
        ],
      },
      {
        id: ['auskultation', 'auscultation'],
        type: 'finding',
        label: ['Auskultation', 'Auscultation'],
        normalText: ['Vesikuläratmen beidseits', 'Vesicular breath sounds on both sides'],
        options: [
          ['Giemen', 'wheeze'],
          ['Rasselgeräusche', 'crackles'],
          ['rechts abgeschwächt', 'reduced on the right'],
          ['links abgeschwächt', 'reduced on the left'],
        ],
      },
      {
        id: ['zyanose', 'cyanosis'],
        type: 'finding',
        label: ['Zyanose', 'Cyanosis'],
        normalText: ['Keine Zyanose', 'No cyanosis'],
        options: [
          ['zentral', 'central'],
          ['peripher', 'peripheral'],
        ],
      },
    ],
  },
  {
    id: ['kreislauf', 'circulation'],
    title: ['C - Kreislauf', 'C - Circulation'],
    shortTitle: 'C',
    items: [
      {
        id: ['radialispuls', 'radial_pulse'],
        type: 'finding',
        label: ['Radialispuls', 'Radial pulse'],
        normalText: ['Radialispuls kräftig und rhythmisch', 'Radial pulse strong and regular'],
        options: [
          ['arrhythmisch', 'irregular'],
          ['schwach', 'weak'],
          ['nicht tastbar', 'not palpable'],
        ],
      },
      {
        id: ['rekapillarisierung', 'capillary_refill'],
        type: 'finding',
        label: ['Rekapillarisierung', 'Capillary refill'],
        normalText: ['Rekapillarisierung bis 2 s', 'Capillary refill within 2 s'],
        options: [['über 2 s', 'over 2 s']],
      },
      {
        id: ['haut', 'skin'],
        type: 'finding',
        label: ['Haut', 'Skin'],
        normalText: ['Haut warm und trocken', 'Skin warm and dry'],
        options: [
          ['blass', 'pale'],
          ['kaltschweißig', 'clammy'],
          ['marmoriert', 'mottled'],
        ],
      },
      {
        id: ['ekg', 'ecg'],
        type: 'choice',
        label: ['EKG', 'ECG'],
        options: [
          ['Sinusrhythmus', 'sinus rhythm'],
          ['Vorhofflimmern', 'atrial fibrillation'],
          ['ST-Hebung', 'ST elevation'],
          ['ST-Senkung', 'ST depression'],
          ['Schrittmacher', 'paced'],
        ],
        multi: true,
      },
      { id: ['ekg_befund', 'ecg_findings'], type: 'text', label: ['EKG-Befund', 'ECG findings'] },
    ],
  },
  {
    id: ['neurologie', 'disability'],
    title: ['D - Neurologie', 'D - Disability'],
    shortTitle: 'D',
    insertSources: ['gcs'],
    items: [
      {
        id: ['bewusstsein', 'consciousness'],
        type: 'finding',
        label: ['Bewusstsein', 'Consciousness'],
        normalText: ['Wach und orientiert', 'Alert and oriented'],
        options: [
          ['desorientiert', 'disoriented'],
          ['reagiert auf Ansprache', 'responds to voice'],
          ['reagiert auf Schmerzreiz', 'responds to pain'],
          ['bewusstlos', 'unresponsive'],
        ],
      },
      {
        id: ['pupillen', 'pupils'],
        type: 'finding',
        label: ['Pupillen', 'Pupils'],
        normalText: ['Pupillen isokor und lichtreagibel', 'Pupils equal and reactive'],
        options: [
          ['rechts weiter', 'right larger'],
          ['links weiter', 'left larger'],
          ['beidseits eng', 'both constricted'],
          ['beidseits weit', 'both dilated'],
          ['lichtstarr', 'fixed'],
        ],
      },
    ],
  },
  {
    id: ['untersuchung', 'exposure'],
    title: ['E - Erweiterte Untersuchung', 'E - Exposure'],
    shortTitle: 'E',
    items: [
      {
        id: ['verletzungen', 'injuries'],
        type: 'finding',
        label: ['Verletzungen', 'Injuries'],
        normalText: ['Keine sichtbaren Verletzungen', 'No visible injuries'],
      },
      {
        id: 'abdomen',
        type: 'finding',
        label: 'Abdomen',
        normalText: ['Abdomen weich, kein Druckschmerz', 'Abdomen soft, not tender'],
        options: [
          ['Druckschmerz', 'tender'],
          ['Abwehrspannung', 'guarding'],
        ],
      },
      {
        id: ['oedeme', 'oedema'],
        type: 'finding',
        label: ['Ödeme', 'Oedema'],
        normalText: ['Keine Ödeme', 'No oedema'],
        options: [
          ['beide Beine', 'both legs'],
          ['rechtes Bein', 'right leg'],
          ['linkes Bein', 'left leg'],
        ],
      },
    ],
  },
];
