import { OPQRST_SECTION, SAMPLER_SECTION, TRAUMA_SECTION } from './historySections';
import { PATIENT_ITEMS } from './patientItems';
import { PRIMARY_SURVEY_SECTIONS } from './primarySurvey';
import type { StarterDefinition } from './starterDefinition';
import { STROKE_SECTION } from './strokeSection';
import { VITAL_SIGNS_SECTION } from './vitalSigns';

export const STANDARD_CALL: StarterDefinition = {
  id: '5a108ebb-37a4-437f-aae6-fe9f30176a97',
  kind: 'protocol',
  name: ['Standardeinsatz', 'Standard call'],
  sections: [
    {
      id: ['ereignis', 'event'],
      title: ['Ereignis', 'Event'],
      items: [
        ...PATIENT_ITEMS,
        {
          id: ['einsatzort', 'location'],
          type: 'choice',
          label: ['Einsatzort', 'Location'],
          options: [
            ['Wohnung', 'home'],
            ['Pflegeheim', 'care home'],
            ['öffentlicher Raum', 'public place'],
            ['Arbeitsplatz', 'workplace'],
            ['Arztpraxis', 'medical practice'],
          ],
        },
        {
          id: ['notfallgeschehen', 'presenting_situation'],
          type: 'text',
          label: ['Notfallgeschehen', 'Presenting situation'],
        },
        { id: ['symptombeginn', 'symptom_onset'], type: 'time', label: ['Symptombeginn', 'Symptom onset'] },
        {
          id: ['verdachtsdiagnose', 'working_diagnosis'],
          type: 'text',
          label: ['Verdachtsdiagnose', 'Working diagnosis'],
        },
      ],
    },
    ...PRIMARY_SURVEY_SECTIONS,
    STROKE_SECTION,
    VITAL_SIGNS_SECTION,
    { ...TRAUMA_SECTION, optional: true },
    SAMPLER_SECTION,
    { ...OPQRST_SECTION, optional: true },
    {
      id: ['medikation', 'medication'],
      title: ['Vormedikation', 'Prior medication'],
      insertSources: ['medication'],
      items: [
        {
          id: ['dauermedikation', 'regular_medication'],
          type: 'choice',
          label: ['Dauermedikation', 'Regular medication'],
          options: [
            ['keine', 'none'],
            ['nicht zu erfragen', 'could not be obtained'],
          ],
        },
        {
          id: ['antikoagulation', 'anticoagulation'],
          type: 'choice',
          label: ['Antikoagulation', 'Anticoagulation'],
          options: [
            ['keine', 'none'],
            ['Apixaban', 'apixaban'],
            ['Rivaroxaban', 'rivaroxaban'],
            ['Edoxaban', 'edoxaban'],
            ['Dabigatran', 'dabigatran'],
            ['Phenprocoumon', 'phenprocoumon'],
            ['unklar', 'unclear'],
          ],
        },
      ],
    },
    {
      id: ['massnahmen', 'interventions'],
      title: ['Maßnahmen', 'Interventions'],
      items: [
        {
          id: ['durchgefuehrt', 'performed'],
          type: 'choice',
          label: ['Durchgeführt', 'Performed'],
          options: [
            ['Monitoring', 'monitoring'],
            ['12-Kanal-EKG', '12-lead ECG'],
            ['i.v.-Zugang', 'IV access'],
            ['Oberkörperhochlagerung', 'upper body raised'],
            ['Immobilisation', 'immobilisation'],
            ['Wundversorgung', 'wound care'],
            ['Wärmeerhalt', 'kept warm'],
          ],
          multi: true,
        },
        {
          id: ['sauerstoff', 'oxygen'],
          type: 'number',
          label: ['Sauerstoff', 'Oxygen'],
          unit: 'l/min',
          min: 0,
          max: 60,
        },
        {
          id: ['verabreichte_medikamente', 'medication_given'],
          type: 'text',
          label: ['Verabreichte Medikamente', 'Medication given'],
        },
        {
          id: ['weitere_massnahmen', 'other_interventions'],
          type: 'text',
          label: ['Weitere Maßnahmen', 'Other interventions'],
        },
      ],
    },
    {
      id: ['verlauf', 'course'],
      title: ['Verlauf', 'Course'],
      items: [
        {
          id: ['zustand', 'condition'],
          type: 'choice',
          label: ['Zustand', 'Condition'],
          options: [
            ['gebessert', 'improved'],
            ['unverändert', 'unchanged'],
            ['verschlechtert', 'worsened'],
          ],
        },
        {
          id: 'transport',
          type: 'choice',
          label: 'Transport',
          options: [
            ['liegend', 'lying'],
            ['sitzend', 'seated'],
            ['mit Notarzt', 'with emergency physician'],
            ['mit Sondersignal', 'with lights and siren'],
            ['mit Voranmeldung', 'with pre-alert'],
          ],
          multi: true,
        },
        { id: ['bemerkungen', 'remarks'], type: 'text', label: ['Bemerkungen', 'Remarks'] },
      ],
    },
    {
      id: ['uebergabe', 'handover'],
      title: ['Übergabe', 'Handover'],
      items: [
        { id: ['zielklinik', 'hospital'], type: 'variable', label: ['Zielklinik', 'Hospital'] },
        {
          id: ['uebergabeort', 'department'],
          type: 'choice',
          label: ['Übergabeort', 'Department'],
          options: [
            ['Notaufnahme', 'emergency department'],
            ['Schockraum', 'resuscitation room'],
            ['Stroke Unit', 'stroke unit'],
            ['Herzkatheterlabor', 'catheter lab'],
            ['Intensivstation', 'intensive care'],
          ],
        },
        {
          id: ['uebergeben_an', 'handed_over_to'],
          type: 'variable',
          label: ['Übergeben an', 'Handed over to'],
        },
        { id: ['uebergabezeit', 'handover_time'], type: 'time', label: ['Übergabezeit', 'Handover time'] },
      ],
    },
  ],
};
