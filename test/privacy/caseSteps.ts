import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { DevBridge } from '../../dev/bridge/createDevBridge';
import { buildFinding, buildTemplate, buildTextItem } from '../builders';
import type { FakeCamera } from '../fakes/fakeCamera';
import { enterText, pressButton, pressControl, scanCode, settleApp } from '../interactions';
import { waitForText as waitForSendText } from '../send/renderSendScreen';
import { TEST_SHARE } from '../shareBuilders';
import { waitForText } from '../waitUntil';
import { CONTROL_MARKER, createMarker, NUMBER_MARKERS } from './markers';

/** Has one item of each type. */
export const PROTOCOL = buildTemplate({
  id: CONTROL_MARKER,
  name: CONTROL_MARKER,
  items: [
    buildFinding(),
    buildTextItem(),
    { id: 'volume', type: 'number', label: 'Volume' },
    { id: 'onset', type: 'time', label: 'Onset' },
    { id: 'hospital', type: 'variable', label: 'Hospital' },
    { id: 'position', type: 'choice', label: 'Position', options: ['seated'] },
  ],
});

export const SNIPPET = buildTemplate({
  id: 'snippet',
  kind: 'snippet',
  name: 'IV access',
  outputPattern: 'Cannula in {{site}}.',
  items: [{ id: 'site', type: 'variable', label: 'Site' }],
});

const VALID_CALCULATOR_TEXTS = {
  ...NUMBER_MARKERS,
  'Respiratory rate': '22',
  SpO2: '95',
  'Systolic BP': '105',
  Pulse: '115',
  Temperature: '37.0',
};

const CALCULATORS: { name: string; labels: (keyof typeof VALID_CALCULATOR_TEXTS)[]; choices: string[] }[] = [
  {
    name: 'NEWS2',
    labels: ['Respiratory rate', 'SpO2', 'Systolic BP', 'Pulse', 'Temperature'],
    choices: ['On oxygen: No', 'Alert'],
  },
  {
    name: 'GCS',
    labels: [],
    choices: [
      'Eye opening: Spontaneous (4)',
      'Verbal response: Confused (4)',
      'Motor response: Obeys commands (6)',
    ],
  },
  {
    name: 'LAMS',
    labels: [],
    choices: ['Facial droop: Present (1)', 'Arm drift: Falls quickly (2)', 'Grip: Weak (1)'],
  },
  { name: 'ECG axis', labels: ['Net QRS in I', 'Net QRS in aVF'], choices: [] },
  { name: 'BMI', labels: ['Height', 'Weight'], choices: [] },
  { name: 'Pack-years', labels: ['Cigarettes', 'Smoked for'], choices: [] },
];

export const CALCULATOR_MARKERS = CALCULATORS.flatMap(({ labels }) => labels.map(createMarker));

const PLAN_PAYLOAD = `<MP v="028" U="A1">
  <P g="${createMarker('patient')}" f="${createMarker('patient')}"/><A n="${createMarker('prescriber')}"/>
  <S><M a="${createMarker('scanned drug')}" t="${createMarker('scanned dose')}"/><M a="Ramipril" m="1"/></S>
</MP>`;

function enterMarker(label: string): Promise<void> {
  return enterText(label, createMarker(label));
}

async function openInsertSource(name: string): Promise<void> {
  await pressButton('Insert');
  await pressButton(name);
}

export async function fillProtocol(): Promise<void> {
  await pressButton(new RegExp(PROTOCOL.name));
  await pressControl('radio', 'Pupils: Deviant');
  await pressControl('radio', 'seated');
  await enterText('Volume', NUMBER_MARKERS.Volume);
  for (const label of ['Pupils: detail', 'Onset', 'Hospital']) {
    await enterMarker(label);
  }
  await enterText('Notes', `${createMarker('Notes')} ↑`);
  await pressButton('Notes: Insert snippet');
  await pressButton(/IV access/);
  await enterMarker('Site');
  await pressButton('Insert text');
}

export async function insertAndEditPlan(camera: FakeCamera): Promise<void> {
  await openInsertSource('Scan plan');
  await scanCode(camera, PLAN_PAYLOAD);
  await pressButton('Insert 2 medications');
  await pressButton(/^Ramipril/);
  await enterMarker('Name and strength');
  await enterMarker('Dose');
  await pressButton('Done');
}

export async function insertEveryScore(): Promise<void> {
  for (const { name, labels, choices } of CALCULATORS) {
    await openInsertSource(name);
    for (const label of labels) {
      await enterText(label, VALID_CALCULATOR_TEXTS[label]);
    }
    for (const choice of choices) {
      await pressControl('radio', choice);
    }
    await pressButton('Insert into report');
  }
}

/** Leaves input that is not part of the run in the calculators, the scanner and the library search. */
export async function enterPendingInput(camera: FakeCamera): Promise<void> {
  for (const { name, labels } of CALCULATORS.filter((calculator) => calculator.labels.length > 0)) {
    await openInsertSource(name);
    for (const label of labels) {
      await enterMarker(label);
    }
    await navigateBack();
  }
  await openInsertSource('Scan plan');
  await scanCode(camera, `<MP v="028" U="B2"><S><M a="${createMarker('pending drug')}"/></S></MP>`);
  await navigateBack();
  await openInsertSource('From library');
  await enterMarker('Name, ingredient or PZN');
  await navigateBack();
}

export async function sendUntilUnplugged({ host }: DevBridge): Promise<void> {
  host.onReport = () => (host.isPluggedIn = !host.text.includes('Volume'));
  await pressButton('Send to bridge');
  await enterText('Replace ↑ with', createMarker('substitute'));
  await pressButton('Send');
  await waitForSendText('Sending interrupted');
  await navigateBack();
  await navigateBack();
}

export async function exportTemplate(): Promise<void> {
  await pressControl('tab', 'Templates');
  await pressButton(`Actions for ${PROTOCOL.name}`);
  await pressButton('Export JSON');
}

export async function backUpLibrary(): Promise<void> {
  await pressControl('tab', 'Library');
  await pressButton('More actions');
  await pressButton(/Back up/);
}

/** Returns the link, after copying it and handing it to the share sheet. */
export async function shareTemplate(): Promise<string> {
  await pressControl('tab', 'Templates');
  await pressButton(`Actions for ${PROTOCOL.name}`);
  await pressButton('Share');
  const link = await waitForText(/\/share#/);
  await pressButton('Copy link');
  await pressButton('Share link');
  await navigateBack();
  return link;
}

export async function receiveTemplate(): Promise<void> {
  await pressButton('Receive');
  await enterText('Code or link', TEST_SHARE.spokenCode);
  await pressButton('Download template');
  await waitForText('Arrived intact');
  await pressButton('Save template');
}

export async function resumeRun(): Promise<void> {
  await pressButton('Resume');
  await screen.findByLabelText('Notes');
}

async function navigateBack(): Promise<void> {
  act(() => router.back());
  await settleApp();
}
