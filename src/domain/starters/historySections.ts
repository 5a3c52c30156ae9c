import type { SectionDefinition } from './starterDefinition';

export const SAMPLER_SECTION: SectionDefinition = {
  id: 'sampler',
  title: 'SAMPLER',
  insertSources: ['bmi', 'packYears'],
  items: [
    { id: ['symptome', 'symptoms'], type: 'text', label: ['Symptome', 'Symptoms'] },
    {
      id: ['allergien', 'allergies'],
      type: 'finding',
      label: ['Allergien', 'Allergies'],
      normalText: ['Keine Allergien bekannt', 'No known allergies'],
      options: [
        ['Penicillin', 'penicillin'],
        ['Kontrastmittel', 'contrast agent'],
        ['nicht zu erfragen', 'could not be obtained'],
      ],
    },
    { id: ['medikamente', 'medications'], type: 'text', label: ['Medikamente', 'Medications'] },
    {
      id: ['vorerkrankungen', 'medical_history'],
      type: 'finding',
      label: ['Vorerkrankungen', 'Medical history'],
      normalText: ['Keine Vorerkrankungen bekannt', 'No known medical conditions'],
      options: [
        ['Hypertonie', 'hypertension'],
        ['Diabetes mellitus', 'diabetes mellitus'],
        ['KHK', 'coronary artery disease'],
        ['Vorhofflimmern', 'atrial fibrillation'],
        'COPD',
        ['Z. n. Schlaganfall', 'previous stroke'],
      ],
    },
    { id: ['letzte_mahlzeit', 'last_meal'], type: 'text', label: ['Letzte Mahlzeit', 'Last meal'] },
    {
      id: ['vorausgegangenes_ereignis', 'preceding_events'],
      type: 'text',
      label: ['Vorausgegangenes Ereignis', 'Preceding events'],
    },
    {
      id: ['risikofaktoren', 'risk_factors'],
      type: 'choice',
      label: ['Risikofaktoren', 'Risk factors'],
      options: [
        ['Nikotin', 'smoking'],
        ['Alkohol', 'alcohol'],
        ['Adipositas', 'obesity'],
        ['Schwangerschaft', 'pregnancy'],
        ['familiäre Belastung', 'family history'],
      ],
      multi: true,
    },
  ],
};

export const OPQRST_SECTION: SectionDefinition = {
  id: 'opqrst',
  title: 'OPQRST',
  items: [
    {
      id: ['beginn', 'onset'],
      type: 'choice',
      label: ['Beginn', 'Onset'],
      options: [
        ['plötzlich', 'sudden'],
        ['allmählich', 'gradual'],
      ],
    },
    {
      id: ['verstaerkung_linderung', 'provocation_palliation'],
      type: 'text',
      label: ['Verstärkung, Linderung', 'Provocation, palliation'],
    },
    {
      id: ['qualitaet', 'quality'],
      type: 'choice',
      label: ['Qualität', 'Quality'],
      options: [
        ['drückend', 'pressing'],
        ['stechend', 'stabbing'],
        ['brennend', 'burning'],
        ['reißend', 'tearing'],
        ['kolikartig', 'colicky'],
        ['dumpf', 'dull'],
      ],
      multi: true,
    },
    {
      id: ['ort_und_ausstrahlung', 'region_and_radiation'],
      type: 'text',
      label: ['Ort und Ausstrahlung', 'Region and radiation'],
    },
    {
      id: ['staerke', 'severity'],
      type: 'choice',
      label: ['Stärke', 'Severity'],
      options: [
        ['leicht', 'mild'],
        ['mäßig', 'moderate'],
        ['stark', 'severe'],
      ],
    },
    {
      id: ['zeitlicher_verlauf', 'time_course'],
      type: 'choice',
      label: ['Zeitlicher Verlauf', 'Time course'],
      options: [
        ['gleichbleibend', 'constant'],
        ['zunehmend', 'increasing'],
        ['abnehmend', 'decreasing'],
        ['wellenförmig', 'intermittent'],
      ],
    },
  ],
};

export const TRAUMA_SECTION: SectionDefinition = {
  id: 'trauma',
  title: 'Trauma',
  items: [
    {
      id: ['unfallhergang', 'mechanism_of_injury'],
      type: 'text',
      label: ['Unfallhergang', 'Mechanism of injury'],
    },
    {
      id: ['kopf', 'head'],
      type: 'finding',
      label: ['Kopf', 'Head'],
      normalText: ['Kopf ohne Verletzungszeichen', 'No sign of head injury'],
      options: [
        ['Platzwunde', 'laceration'],
        ['Hämatom', 'haematoma'],
      ],
    },
    {
      id: ['wirbelsaeule', 'spine'],
      type: 'finding',
      label: ['Wirbelsäule', 'Spine'],
      normalText: ['Wirbelsäule ohne Druckschmerz', 'Spine not tender'],
      options: [
        ['Druckschmerz HWS', 'cervical tenderness'],
        ['Druckschmerz BWS', 'thoracic tenderness'],
        ['Druckschmerz LWS', 'lumbar tenderness'],
      ],
    },
    {
      id: ['thorax', 'chest'],
      type: 'finding',
      label: ['Thorax', 'Chest'],
      normalText: ['Thorax stabil', 'Chest wall stable'],
      options: [
        ['Prellmarke', 'bruising'],
        ['Druckschmerz', 'tender'],
        ['instabil', 'unstable'],
      ],
    },
    {
      id: ['bauchdecke', 'abdominal_wall'],
      type: 'finding',
      label: ['Bauchdecke', 'Abdominal wall'],
      normalText: ['Bauchdecke ohne Verletzungszeichen', 'No sign of abdominal injury'],
      options: [
        ['Prellmarke', 'bruising'],
        ['Gurtmarke', 'seat belt sign'],
      ],
    },
    {
      id: ['becken', 'pelvis'],
      type: 'finding',
      label: ['Becken', 'Pelvis'],
      normalText: ['Becken ohne Schmerz oder Fehlstellung', 'No pelvic pain or deformity'],
      options: [
        ['schmerzhaft', 'painful'],
        ['Fehlstellung', 'deformity'],
      ],
    },
    {
      id: ['extremitaeten', 'limbs'],
      type: 'finding',
      label: ['Extremitäten', 'Limbs'],
      normalText: ['Extremitäten ohne Verletzungszeichen', 'No sign of limb injury'],
    },
    {
      id: ['periphere_dms', 'distal_function'],
      type: 'finding',
      label: ['Periphere DMS', 'Distal function'],
      normalText: [
        'Periphere Durchblutung, Motorik und Sensibilität intakt',
        'Distal circulation, movement and sensation intact',
      ],
    },
  ],
};
