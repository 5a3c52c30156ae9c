import { createDevRelay } from '../../dev/relay/createDevRelay';
import { createDatabase } from '../../src/services/storage/database';
import { buildTemplate } from '../builders';
import { advanceTime, changeAppState, pressControl } from '../interactions';
import { saveLibraryEntries } from '../libraryDatabase';
import { buildLibraryEntry } from '../libraryFixtures';
import { renderApp } from '../renderApp';
import { createBridgeServices } from '../send/bridgeServices';
import { storeTestShare } from '../shareBuilders';
import { TEST_BRIDGE_URL, TEST_RELAY_URL, type TestServices } from '../testServices';
import * as steps from './caseSteps';
import { readScreenTexts, readStoredData, readStoreStates, recordWrites } from './dataLocations';
import { CONTROL_MARKER, createMarker, findMarkers, NUMBER_MARKERS } from './markers';

const DRAFT_TTL_MIN = 5;
const CASE_TIMEOUT_MS = 300_000;

/** Stand in for the network APIs, which code could call without the app's HTTP transport. */
const networkGlobals = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };

/** The protocol's name and id carry the control marker to the remaining locations. */
async function writeControlMarkers(services: TestServices): Promise<void> {
  const entry = buildLibraryEntry({ name: CONTROL_MARKER });
  await saveLibraryEntries(createDatabase(services.openSqlConnection), [entry]);
  await services.secureStore.setValue('control', CONTROL_MARKER);
  await services.system.copyText(CONTROL_MARKER);
  console.error(new Error(CONTROL_MARKER));
}

async function startApp() {
  const { services, bridge } = await createBridgeServices();
  const relay = await createDevRelay();
  await storeTestShare(relay, buildTemplate({ id: 'received' }));
  services.httpTransport.endpointsByOrigin.set(TEST_RELAY_URL, relay.server);
  Object.assign(globalThis, networkGlobals);
  const writes = recordWrites(services);
  await writeControlMarkers(services);
  changeAppState('active');
  const templates = [steps.PROTOCOL, steps.SNIPPET];
  const app = await renderApp({ services, templates, settings: { draftTtlMin: DRAFT_TTL_MIN } });
  return { app, bridge, writes };
}

/** Drives one case through the screens until it expires, and returns what each location held. */
async function runMarkedCase() {
  const { app, bridge, writes } = await startApp();
  const { camera, httpTransport } = app.services;
  const readMemory = () => ({ storeStates: readStoreStates(app), screenTexts: readScreenTexts() });

  await steps.fillProtocol();
  await steps.insertAndEditPlan(camera);
  await steps.insertEveryScore();
  await steps.enterPendingInput(camera);
  await steps.sendUntilUnplugged(bridge);
  await pressControl('tab', 'Tools');
  await pressControl('tab', 'Bridge');
  await steps.exportTemplate();
  await steps.backUpLibrary();
  const requestsBeforeSharing = [...httpTransport.requests];
  const shareLink = await steps.shareTemplate();
  await steps.receiveTemplate();
  await steps.resumeRun();

  const contentByLocation = { ...writes, ...readStoredData(app, shareLink) };
  const beforeExpiry = readMemory();
  await advanceTime(DRAFT_TTL_MIN * 60_000 + 1000);
  const afterExpiry = readMemory();
  return {
    contentByLocation,
    beforeExpiry,
    afterExpiry,
    requestsBeforeSharing,
    requests: httpTransport.requests,
  };
}

let result: Awaited<ReturnType<typeof runMarkedCase>>;

beforeAll(async () => {
  result = await runMarkedCase();
}, CASE_TIMEOUT_MS);

describe('while the run is open', () => {
  test.each([
    'database bytes',
    'secure store',
    'written files',
    'console output',
    'route parameters',
    'query cache',
    'clipboard',
    'share sheet',
    'relay traffic',
  ] as const)('a search of the %s finds the control marker and no patient data', (location) => {
    expect(findMarkers(result.contentByLocation[location])).toEqual([CONTROL_MARKER]);
  });

  test('the search reads the content of both the export and the compressed backup', () => {
    const files = result.contentByLocation['written files'];

    expect(files.map(({ content }) => findMarkers(content))).toEqual([[CONTROL_MARKER], [CONTROL_MARKER]]);
  });

  test.each([
    ['runStore', 'fields', ['Pupils: detail', 'Notes', 'Onset', 'Hospital', 'Site'].map(createMarker)],
    [
      'runStore',
      'medication',
      ['scanned drug', 'scanned dose', 'Name and strength', 'Dose'].map(createMarker),
    ],
    ['runStore', 'numbers', Object.values(NUMBER_MARKERS)],
    ['calculatorStore', 'pending inputs', steps.CALCULATOR_MARKERS],
    ['scanStore', 'pending line', [createMarker('pending drug')]],
    ['substituteStore', 'substitute', [createMarker('substitute')]],
    ['sendStore', 'report text', [createMarker('substitute'), 'NEWS2: 6', 'GCS: 14', 'LAMS: 4']],
  ])('%s holds the marked %s', (storeName, _description, expectedMarkers) => {
    expect(findMarkers(result.beforeExpiry.storeStates[storeName])).toEqual(
      expect.arrayContaining(expectedMarkers),
    );
  });

  test('the screen shows marked input', () => {
    expect(findMarkers(result.beforeExpiry.screenTexts)).toContain(createMarker('Hospital'));
  });

  test.each(['patient', 'prescriber'])("the plan's %s is in no store and on no screen", (name) => {
    expect(findMarkers(result.beforeExpiry)).not.toContain(createMarker(name));
  });
});

describe('after expiry', () => {
  test('no store holds patient data', () => {
    expect(findMarkers(result.afterExpiry.storeStates)).toEqual([]);
  });

  test("the screens hold the protocol's name and no patient data", () => {
    expect(findMarkers(result.afterExpiry.screenTexts)).toEqual([CONTROL_MARKER]);
  });
});

describe('network', () => {
  test('only the bridge is contacted until the user shares', () => {
    const origins = result.requestsBeforeSharing.map(({ url }) => new URL(url).origin);

    expect(new Set(origins)).toEqual(new Set([TEST_BRIDGE_URL]));
  });

  test('sharing and receiving add one request each, to the relay', () => {
    const otherRequests = result.requests.filter(({ url }) => new URL(url).origin !== TEST_BRIDGE_URL);

    expect(otherRequests.map(({ method, url }) => [method, new URL(url).origin])).toEqual([
      ['PUT', TEST_RELAY_URL],
      ['GET', TEST_RELAY_URL],
    ]);
  });

  test.each(Object.entries(networkGlobals))(
    'nothing bypasses the HTTP transport through %s',
    (_name, networkApi) => {
      expect(networkApi).not.toHaveBeenCalled();
    },
  );
});
