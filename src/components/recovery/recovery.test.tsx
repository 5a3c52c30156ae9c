import { inspect } from 'node:util';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildRun, buildTemplate } from '../../../test/builders';
import { advanceTime, pressButton, settleApp } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';
import type { Run } from '../../domain/run/run';

const RECOVERY_TITLE = 'An error occurred in the app';
const FAILING_URL = '/scanner?mode=package';
const RUN = buildRun({ values: { pupils: { status: 'deviant', detail: 'anisocoria' } } });

let logLines: string[];

beforeEach(() => {
  logLines = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => logLines.push(inspect(values)));
});

/** In this app the scanner screen fails to render. */
async function renderAppWithFailingCamera(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await createTestServices();
  services.camera.Preview = () => {
    throw new TypeError('Cannot render Erika Mustermann');
  };
  return renderApp({ services, url: FAILING_URL, run: RUN, ...options });
}

/** Every component that reads the values of this run fails. */
function buildUnreadableRun(): Run {
  return Object.defineProperty(buildRun(), 'values', {
    get() {
      throw new TypeError('Unreadable values');
    },
  });
}

test('shows the report text of the run after a rendering error', async () => {
  await renderAppWithFailingCamera();

  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/Pupils: anisocoria/)).toBeOnTheScreen();
});

test('mentions no draft when there is no run', async () => {
  await renderAppWithFailingCamera({ run: undefined });

  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/draft/)).toBeNull();
});

test('neither shows nor logs the error message', async () => {
  await renderAppWithFailingCamera();

  expect(screen.queryByText(/Erika/)).toBeNull();
  expect(logLines.join()).toContain('TypeError');
  expect(logLines.join()).not.toContain('Erika');
});

test('continues at Home when a link opened the failing screen', async () => {
  await renderAppWithFailingCamera();

  await pressButton('Go to start');

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
});

test('resumes the unchanged run after a screen above the run screen fails', async () => {
  const { runStore, view } = await renderAppWithFailingCamera({ url: '/run' });
  act(() => router.push(FAILING_URL));
  await settleApp();

  await pressButton('Go to start');
  await pressButton('Resume');

  expect(view.getPathname()).toBe('/run');
  expect(runStore.getState().run).toBe(RUN);
});

test('keeps blocking screen capture', async () => {
  const { services } = await renderAppWithFailingCamera();

  expect(services.screenCapture.blockCount).toBe(1);
});

test('wipes the run when its lifetime ends on the recovery screen', async () => {
  const { runStore } = await renderAppWithFailingCamera({ settings: { draftTtlMin: 5 } });

  await advanceTime(5 * 60_000 + 1000);

  expect(runStore.getState().run).toBeUndefined();
  expect(screen.queryByText(/anisocoria/)).toBeNull();
});

test('returns to Home after discarding a run that no screen can render', async () => {
  await renderApp({ templates: [buildTemplate()], run: buildUnreadableRun() });

  await pressButton('Discard draft');
  await pressButton('Discard draft');
  await pressButton('Go to start');

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
});

describe('an exception outside rendering', () => {
  const defaultHandler = jest.fn();

  /** React Native makes this call when an event handler or a timer throws. */
  async function reportException(thrownValue: unknown, { isFatal = true } = {}): Promise<void> {
    act(() => ErrorUtils.getGlobalHandler()(thrownValue, isFatal));
    await settleApp();
  }

  beforeEach(() => {
    defaultHandler.mockClear();
    ErrorUtils.setGlobalHandler(defaultHandler);
  });

  test('shows the recovery screen with the report text', async () => {
    await renderApp({ url: '/run', run: RUN });

    await reportException(new TypeError('Failed'));

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/Pupils: anisocoria/)).toBeOnTheScreen();
  });

  test('leaves the run unchanged and resumable', async () => {
    const { runStore, view } = await renderApp({ url: '/run', run: RUN });
    await reportException(new TypeError('Failed'));

    await pressButton('Go to start');
    await pressButton('Resume');

    expect(view.getPathname()).toBe('/run');
    expect(runStore.getState().run).toBe(RUN);
  });

  test('returns to Home when it was thrown on Home', async () => {
    await renderApp({ run: RUN });
    await reportException(new TypeError('Failed'));

    await pressButton('Go to start');

    expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
  });

  test("reaches React Native's handler as non-fatal, also after an earlier recovery", async () => {
    await renderApp({ url: '/run', run: RUN });

    await reportException(new TypeError('Failed'));
    await pressButton('Go to start');
    await reportException(new RangeError('Failed'));

    expect(defaultHandler.mock.calls).toEqual([
      [expect.any(TypeError), false],
      [expect.any(RangeError), false],
    ]);
  });

  test.each([
    ['an error', new TypeError('Cannot save Erika')],
    ['a string', 'Erika'],
  ])('is logged without its content when it is %s', async (_description, thrownValue) => {
    await renderApp({ run: RUN });

    await reportException(thrownValue);

    expect(defaultHandler).toHaveBeenCalledTimes(1);
    expect(inspect(defaultHandler.mock.calls)).not.toContain('Erika');
  });

  test('leaves the screen open when it is reported as non-fatal', async () => {
    await renderApp({ url: '/run', run: RUN });

    await reportException(new TypeError('Failed'), { isFatal: false });

    expect(screen.getByRole('button', { name: 'Send to bridge' })).toBeOnTheScreen();
  });
});
