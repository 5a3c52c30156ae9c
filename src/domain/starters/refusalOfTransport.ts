import type { StarterDefinition } from './starterDefinition';
import { VITAL_SIGNS_SECTION } from './vitalSigns';

export const REFUSAL_OF_TRANSPORT: StarterDefinition = {
  id: '81911845-eae9-4b86-8b4b-f7ea07f96569',
  kind: 'protocol',
  name: ['Transportverweigerung', 'Refusal of transport'],
  outputPattern: ['Transportverweigerung', 'Refusal of transport'],
  sections: [
    {
      id: 'situation',
      title: 'Situation',
      items: [
        {
          id: ['einsatzanlass', 'reason_for_the_call'],
          type: 'text',
          label: ['Einsatzanlass', 'Reason for the call'],
        },
        { id: ['befund', 'findings'], type: 'text', label: ['Befund', 'Findings'] },
        {
          id: ['abgelehnt', 'refused'],
          type: 'choice',
          label: ['Abgelehnt', 'Refused'],
          options: [
            ['Transport', 'transport'],
            ['Untersuchung', 'examination'],
            ['Behandlung', 'treatment'],
          ],
          multi: true,
          required: true,
        },
        { id: ['genannter_grund', 'reason_given'], type: 'text', label: ['Genannter Grund', 'Reason given'] },
      ],
    },
    VITAL_SIGNS_SECTION,
    {
      id: ['einwilligungsfaehigkeit', 'capacity_to_consent'],
      title: ['Einwilligungsfähigkeit', 'Capacity to consent'],
      shortTitle: ['Einwilligung', 'Capacity'],
      items: [
        {
          id: ['alter', 'age'],
          type: 'finding',
          label: ['Alter', 'Age'],
          normalText: ['Person ist volljährig', 'Patient is an adult'],
          options: [['minderjährig', 'minor']],
        },
        {
          id: ['orientierung', 'orientation'],
          type: 'finding',
          label: ['Orientierung', 'Orientation'],
          normalText: [
            'Zu Person, Ort, Zeit und Situation orientiert',
            'Oriented to person, place, time and situation',
          ],
          options: [
            ['zeitlich desorientiert', 'disoriented to time'],
            ['örtlich desorientiert', 'disoriented to place'],
            ['situativ desorientiert', 'disoriented to situation'],
          ],
          required: true,
        },
        {
          id: ['rauschmittel', 'intoxication'],
          type: 'finding',
          label: ['Rauschmittel', 'Intoxication'],
          normalText: [
            'Kein Anhalt für Alkohol- oder Drogeneinfluss',
            'No sign of alcohol or drug influence',
          ],
          options: [
            ['Alkoholgeruch', 'smell of alcohol'],
            ['Konsum angegeben', 'use reported'],
          ],
        },
        {
          id: ['verstaendnis', 'understanding'],
          type: 'finding',
          label: ['Verständnis', 'Understanding'],
          normalText: [
            'Gibt Situation und Risiken in eigenen Worten wieder',
            'Restates the situation and the risks in own words',
          ],
          required: true,
        },
        {
          id: ['gefaehrdung', 'risk_of_harm'],
          type: 'finding',
          label: ['Eigen- oder Fremdgefährdung', 'Risk to self or others'],
          normalText: [
            'Kein Anhalt für Suizidalität oder Fremdgefährdung',
            'No sign of suicidal intent or danger to others',
          ],
        },
        {
          id: ['einwilligungsfaehig', 'has_capacity'],
          type: 'choice',
          label: ['Einwilligungsfähig', 'Has capacity'],
          options: [
            ['ja', 'yes'],
            ['nein', 'no'],
            ['zweifelhaft', 'in doubt'],
          ],
          required: true,
        },
      ],
    },
    {
      id: ['aufklaerung', 'information_given'],
      title: ['Aufklärung', 'Information given'],
      shortTitle: ['Aufklärung', 'Information'],
      items: [
        {
          id: ['aufgeklaert_ueber', 'explained'],
          type: 'choice',
          label: ['Aufgeklärt über', 'Explained'],
          options: [
            ['erhobene Befunde', 'the findings'],
            ['Grenzen der Untersuchung vor Ort', 'the limits of on-scene assessment'],
            ['angeratenen Transport', 'the recommended transport'],
            ['mögliche Folgen bis zum Tod', 'possible consequences including death'],
          ],
          multi: true,
          required: true,
        },
        { id: ['genannte_risiken', 'risks_named'], type: 'text', label: ['Genannte Risiken', 'Risks named'] },
        {
          id: ['empfohlen', 'advised'],
          type: 'choice',
          label: ['Empfohlen', 'Advised'],
          options: [
            ['bei Verschlechterung Notruf 112', 'to call 112 if worse'],
            ['Vorstellung beim Hausarzt', 'to see the family doctor'],
            ['Bereitschaftsdienst (116117)', 'to call the on-call service (116117)'],
          ],
          multi: true,
        },
        {
          id: ['rueckfragen', 'questions'],
          type: 'finding',
          label: ['Rückfragen', 'Questions'],
          normalText: ['Keine offenen Fragen', 'No remaining questions'],
        },
        {
          id: ['aerztliche_beteiligung', 'physician_involved'],
          type: 'choice',
          label: ['Ärztliche Beteiligung', 'Physician involved'],
          options: [
            ['Notarzt vor Ort', 'on scene'],
            ['Telenotarzt', 'by telemedicine'],
            ['keine', 'none'],
          ],
        },
      ],
    },
    {
      id: ['zeugen_und_verbleib', 'witnesses_and_outcome'],
      title: ['Zeugen und Verbleib', 'Witnesses and outcome'],
      shortTitle: ['Zeugen', 'Witnesses'],
      items: [
        { id: ['zeugen', 'witnesses'], type: 'text', label: ['Zeugen', 'Witnesses'] },
        {
          id: ['unterschrift', 'signature'],
          type: 'finding',
          label: ['Unterschrift', 'Signature'],
          normalText: ['Verweigerungserklärung unterschrieben', 'Refusal form signed'],
          options: [
            ['verweigert', 'refused'],
            ['nicht möglich', 'not possible'],
          ],
        },
        {
          id: ['verbleib', 'patient_remains'],
          type: 'choice',
          label: ['Verbleib', 'Patient remains'],
          options: [
            ['allein vor Ort', 'alone on scene'],
            ['bei Angehörigen', 'with relatives'],
            ['bei Pflegepersonal', 'with care staff'],
            ['bei der Polizei', 'with the police'],
          ],
        },
        {
          id: ['einsatzort_verlassen', 'left_the_scene'],
          type: 'time',
          label: ['Einsatzort verlassen', 'Left the scene'],
        },
      ],
    },
  ],
};
