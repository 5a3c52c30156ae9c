import { PATIENT_ITEMS } from './patientItems';
import type { StarterDefinition } from './starterDefinition';
import { VITAL_SIGNS_SECTION } from './vitalSigns';

export const SINNHAFT_HANDOVER: StarterDefinition = {
  id: '37821dc2-1097-4f18-b8f2-214ea95ebbb8',
  kind: 'protocol',
  name: ['Übergabe (SINNHAFT)', 'Handover (SINNHAFT)'],
  sections: [
    {
      id: 'start',
      title: 'S - Start',
      shortTitle: 'Start',
      items: [
        { id: ['uebergabezeit', 'handover_time'], type: 'time', label: ['Übergabezeit', 'Handover time'] },
        {
          id: ['uebergeben_an', 'handed_over_to'],
          type: 'variable',
          label: ['Übergeben an', 'Handed over to'],
        },
      ],
    },
    {
      id: ['identifikation', 'identification'],
      title: ['I - Identifikation', 'I - Identification'],
      shortTitle: ['Identifikation', 'Identification'],
      items: PATIENT_ITEMS,
    },
    {
      id: ['notfallereignis', 'emergency_event'],
      title: ['N - Notfallereignis', 'N - Emergency event'],
      shortTitle: ['Ereignis', 'Event'],
      items: [
        {
          id: ['leitsymptom', 'main_complaint'],
          type: 'text',
          label: ['Leitsymptom', 'Main complaint'],
          required: true,
        },
        { id: ['hergang', 'what_happened'], type: 'text', label: ['Hergang', 'What happened'] },
        { id: ['beginn', 'onset'], type: 'time', label: ['Beginn', 'Onset'] },
      ],
    },
    {
      id: ['notfallprioritaet', 'emergency_priority'],
      title: ['N - Notfallpriorität', 'N - Emergency priority'],
      shortTitle: ['Priorität', 'Priority'],
      insertSources: ['news2', 'gcs'],
      items: [
        {
          id: 'xabcde',
          type: 'finding',
          label: 'xABCDE',
          normalText: ['Kein xABCDE-Problem', 'No xABCDE problem'],
          options: [
            ['x-Problem', 'x problem'],
            ['A-Problem', 'A problem'],
            ['B-Problem', 'B problem'],
            ['C-Problem', 'C problem'],
            ['D-Problem', 'D problem'],
            ['E-Problem', 'E problem'],
          ],
        },
        ...VITAL_SIGNS_SECTION.items,
      ],
    },
    {
      id: ['handlung', 'actions'],
      title: ['H - Handlung', 'H - Actions'],
      shortTitle: ['Handlung', 'Actions'],
      items: [
        { id: ['massnahmen', 'interventions'], type: 'text', label: ['Maßnahmen', 'Interventions'] },
        {
          id: ['zustand_danach', 'condition_afterwards'],
          type: 'choice',
          label: ['Zustand danach', 'Condition afterwards'],
          options: [
            ['gebessert', 'improved'],
            ['unverändert', 'unchanged'],
            ['verschlechtert', 'worsened'],
          ],
        },
      ],
    },
    {
      id: ['anamnese', 'history'],
      title: ['A - Anamnese', 'A - History'],
      shortTitle: ['Anamnese', 'History'],
      insertSources: ['medication'],
      items: [
        {
          id: ['allergien', 'allergies'],
          type: 'finding',
          label: ['Allergien', 'Allergies'],
          normalText: ['Keine Allergien bekannt', 'No known allergies'],
        },
        {
          id: ['vorerkrankungen', 'medical_history'],
          type: 'finding',
          label: ['Vorerkrankungen', 'Medical history'],
          normalText: ['Keine Vorerkrankungen bekannt', 'No known medical conditions'],
        },
        {
          id: ['infektion', 'infection'],
          type: 'finding',
          label: ['Infektion', 'Infection'],
          normalText: ['Keine Infektion bekannt', 'No known infection'],
        },
        {
          id: ['dauermedikation', 'regular_medication'],
          type: 'text',
          label: ['Dauermedikation', 'Regular medication'],
        },
      ],
    },
    {
      id: ['fazit', 'summary'],
      title: ['F - Fazit', 'F - Summary'],
      shortTitle: ['Fazit', 'Summary'],
      items: [
        {
          id: ['wiederholung', 'read_back'],
          type: 'finding',
          label: ['Wiederholung', 'Read-back'],
          normalText: [
            'Übergabe vom aufnehmenden Team wiederholt',
            'Handover read back by the receiving team',
          ],
          options: [['nicht erfolgt', 'not done']],
        },
      ],
    },
    {
      id: ['teamfragen', 'team_questions'],
      title: ['T - Teamfragen', 'T - Team questions'],
      shortTitle: ['Teamfragen', 'Questions'],
      items: [
        {
          id: ['rueckfragen', 'questions'],
          type: 'finding',
          label: ['Rückfragen', 'Questions'],
          normalText: ['Keine offenen Fragen', 'No remaining questions'],
        },
      ],
    },
  ],
};
