import type { SectionDefinition } from './starterDefinition';

/** Separate from D, so that confirming D asserts no stroke test. */
export const STROKE_SECTION: SectionDefinition = {
  id: 'be_fast',
  title: 'BE-FAST',
  insertSources: ['lams'],
  items: [
    {
      id: ['gesicht', 'face'],
      type: 'finding',
      label: ['Gesicht', 'Face'],
      normalText: ['Mimik symmetrisch', 'Face symmetrical'],
      options: [
        ['Parese rechts', 'droop on the right'],
        ['Parese links', 'droop on the left'],
      ],
    },
    {
      id: ['armhalteversuch', 'arm_drift_test'],
      type: 'finding',
      label: ['Armhalteversuch', 'Arm drift test'],
      normalText: ['Armhalteversuch ohne Absinken', 'No arm drift'],
      options: [
        ['Absinken rechts', 'drift on the right'],
        ['Absinken links', 'drift on the left'],
        ['Plegie rechts', 'paralysis on the right'],
        ['Plegie links', 'paralysis on the left'],
      ],
    },
    {
      id: ['sprache', 'speech'],
      type: 'finding',
      label: ['Sprache', 'Speech'],
      normalText: ['Sprache unauffällig', 'Speech normal'],
      options: [
        ['verwaschen', 'slurred'],
        ['Wortfindungsstörung', 'word-finding difficulty'],
        ['Aphasie', 'aphasia'],
      ],
    },
    {
      id: ['blick_und_sehen', 'gaze_and_vision'],
      type: 'finding',
      label: ['Blick und Sehen', 'Gaze and vision'],
      normalText: ['Keine Blickdeviation, keine Sehstörung', 'No gaze deviation, no visual disturbance'],
      options: [
        ['Blick nach rechts', 'gaze to the right'],
        ['Blick nach links', 'gaze to the left'],
        ['Doppelbilder', 'double vision'],
        ['Gesichtsfeldausfall', 'visual field loss'],
      ],
    },
    {
      id: ['gleichgewicht', 'balance'],
      type: 'choice',
      label: ['Gleichgewicht', 'Balance'],
      options: [
        ['unauffällig', 'normal'],
        ['Schwindel', 'dizziness'],
        ['Gangunsicherheit', 'unsteady gait'],
        ['nicht prüfbar', 'not testable'],
      ],
      multi: true,
    },
    {
      id: ['zuletzt_symptomfrei', 'last_known_well'],
      type: 'time',
      label: ['Zuletzt symptomfrei', 'Last known well'],
    },
  ],
};
