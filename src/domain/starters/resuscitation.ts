import type { StarterDefinition } from './starterDefinition';
import { VITAL_SIGNS_SECTION } from './vitalSigns';

export const RESUSCITATION: StarterDefinition = {
  id: '6ef00623-7361-46fd-b9b4-0688ad8f9c4b',
  kind: 'protocol',
  name: ['Reanimation', 'Resuscitation'],
  sections: [
    {
      id: ['auffindesituation', 'on_arrival'],
      title: ['Auffindesituation', 'On arrival'],
      shortTitle: 'Situation',
      items: [
        {
          id: ['kollaps', 'collapse'],
          type: 'choice',
          label: ['Kollaps', 'Collapse'],
          options: [
            ['durch Laien beobachtet', 'witnessed by bystander'],
            ['durch Rettungsdienst beobachtet', 'witnessed by crew'],
            ['nicht beobachtet', 'not witnessed'],
          ],
        },
        { id: ['kollapszeit', 'time_of_collapse'], type: 'time', label: ['Kollapszeit', 'Time of collapse'] },
        {
          id: ['laienreanimation', 'bystander_cpr'],
          type: 'choice',
          label: ['Laienreanimation', 'Bystander CPR'],
          options: [
            ['ja', 'yes'],
            ['ja, telefonisch angeleitet', 'yes, guided by telephone'],
            ['nein', 'no'],
          ],
        },
        {
          id: ['aed_vor_eintreffen', 'aed_before_arrival'],
          type: 'choice',
          label: ['AED vor Eintreffen', 'AED before arrival'],
          options: [
            ['Schock abgegeben', 'shock delivered'],
            ['angelegt, kein Schock', 'attached, no shock'],
            ['nicht eingesetzt', 'not used'],
          ],
        },
        { id: ['umstaende', 'circumstances'], type: 'text', label: ['Umstände', 'Circumstances'] },
      ],
    },
    {
      id: ['zeiten', 'times'],
      title: ['Zeiten', 'Times'],
      items: [
        {
          id: ['eintreffen_am_patienten', 'arrival_at_patient'],
          type: 'time',
          label: ['Eintreffen am Patienten', 'Arrival at patient'],
        },
        {
          id: ['beginn_der_reanimation', 'cpr_started'],
          type: 'time',
          label: ['Beginn der Reanimation', 'CPR started'],
          required: true,
        },
        {
          id: ['erste_defibrillation', 'first_defibrillation'],
          type: 'time',
          label: ['Erste Defibrillation', 'First defibrillation'],
        },
        {
          id: ['erste_medikamentengabe', 'first_medication'],
          type: 'time',
          label: ['Erste Medikamentengabe', 'First medication'],
        },
      ],
    },
    {
      id: ['rhythmus', 'rhythm'],
      title: ['Rhythmus', 'Rhythm'],
      items: [
        {
          id: ['erster_rhythmus', 'initial_rhythm'],
          type: 'choice',
          label: ['Erster Rhythmus', 'Initial rhythm'],
          options: [
            ['Kammerflimmern', 'ventricular fibrillation'],
            ['pulslose VT', 'pulseless VT'],
            'PEA',
            ['Asystolie', 'asystole'],
          ],
          required: true,
        },
        {
          id: ['anzahl_der_schocks', 'number_of_shocks'],
          type: 'number',
          label: ['Anzahl der Schocks', 'Number of shocks'],
          min: 0,
          max: 99,
        },
        {
          id: ['rhythmusverlauf', 'rhythm_changes'],
          type: 'text',
          label: ['Rhythmusverlauf', 'Rhythm changes'],
        },
      ],
    },
    {
      id: ['massnahmen', 'interventions'],
      title: ['Maßnahmen', 'Interventions'],
      items: [
        {
          id: ['atemweg', 'airway'],
          type: 'choice',
          label: ['Atemweg', 'Airway'],
          options: [
            ['Beutel-Maske', 'bag and mask'],
            ['supraglottischer Atemweg', 'supraglottic airway'],
            ['Endotrachealtubus', 'tracheal tube'],
          ],
          multi: true,
        },
        { id: 'etco2', type: 'number', label: 'etCO2', unit: 'mmHg', min: 0, max: 150 },
        {
          id: ['zugang', 'access'],
          type: 'choice',
          label: ['Zugang', 'Access'],
          options: [
            ['intravenös', 'intravenous'],
            ['intraossär', 'intraosseous'],
          ],
          multi: true,
        },
        {
          id: ['thoraxkompression', 'chest_compressions'],
          type: 'choice',
          label: ['Thoraxkompression', 'Chest compressions'],
          options: [
            ['manuell', 'manual'],
            ['mechanisch', 'mechanical'],
          ],
          multi: true,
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
      id: ['ergebnis', 'outcome'],
      title: ['Ergebnis', 'Outcome'],
      items: [
        { id: ['erster_rosc', 'first_rosc'], type: 'time', label: ['Erster ROSC', 'First ROSC'] },
        {
          id: ['ende_der_reanimation', 'cpr_ended'],
          type: 'time',
          label: ['Ende der Reanimation', 'CPR ended'],
        },
        {
          id: ['ausgang', 'result'],
          type: 'choice',
          label: ['Ausgang', 'Result'],
          options: [
            ['Transport mit ROSC', 'transported with ROSC'],
            ['Transport unter Reanimation', 'transported with ongoing CPR'],
            ['vor Ort beendet', 'terminated on scene'],
          ],
          required: true,
        },
        { id: ['zielklinik', 'hospital'], type: 'variable', label: ['Zielklinik', 'Hospital'] },
        { id: ['bemerkungen', 'remarks'], type: 'text', label: ['Bemerkungen', 'Remarks'] },
      ],
    },
    { ...VITAL_SIGNS_SECTION, title: ['Vitalwerte nach ROSC', 'Vital signs after ROSC'], optional: true },
  ],
};
