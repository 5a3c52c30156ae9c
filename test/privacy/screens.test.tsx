import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { CALCULATOR_IDS } from '../../src/domain/template/template';
import { buildRun } from '../builders';
import { pressButton } from '../interactions';
import { buildPlanPage, insertPlanPages } from '../medicationBuilders';
import { renderApp } from '../renderApp';
import { renderLibrary } from '../renderLibrary';
import { PROTOCOL, SNIPPET } from './caseSteps';

const RUN = insertPlanPages(
  [buildPlanPage('<S><M a="Ramipril" m="1"/></S>')],
  buildRun({ template: PROTOCOL, values: { pupils: { status: 'deviant' }, notes: { value: 'BP ↑' } } }),
);

describe('autofill, autocorrection and spell checking', () => {
  const PRIVATE_INPUT_PROPS = {
    autoComplete: 'off',
    importantForAutofill: 'no',
    textContentType: 'none',
    autoCorrect: false,
    spellCheck: false,
  };

  /** Throws if the screen has no text input. */
  function findUnprotectedInputLabels(): string[] {
    return screen
      .UNSAFE_getAllByType(TextInput)
      .filter(({ props }) =>
        Object.entries(PRIVATE_INPUT_PROPS).some(([name, value]) => props[name] !== value),
      )
      .map(({ props }) => String(props['aria-label']));
  }

  test.each([
    '/run',
    '/send',
    '/calculator/news2',
    '/calculator/ecgAxis',
    '/calculator/bmi',
    '/calculator/packYears',
    '/pick-medication',
  ])('are off in every input of %s', async (url) => {
    await renderLibrary({ url, run: RUN });

    expect(findUnprotectedInputLabels()).toEqual([]);
  });

  test.each([
    { label: 'Site', url: '/run', buttonNames: ['Notes: Insert snippet', /IV access/] },
    { label: 'Dose', url: '/run', buttonNames: [/^Ramipril/] },
    { label: 'PZN', url: '/scanner?mode=package', buttonNames: ['Enter PZN'] },
  ])('are off in the sheet with the field $label', async ({ label, url, buttonNames }) => {
    await renderApp({ url, run: RUN, templates: [SNIPPET] });

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(findUnprotectedInputLabels()).toEqual([]);
  });
});

describe('screen capture', () => {
  test.each(['/', '/run', '/send', '/pick-medication'])('is blocked on %s during a run', async (url) => {
    const { services } = await renderApp({ url, run: RUN });

    expect(services.screenCapture.blockCount).toBeGreaterThan(0);
  });

  test.each([
    ...CALCULATOR_IDS.map((id) => `/calculator/${id}`),
    '/scanner?mode=plan',
    '/scanner?mode=package',
  ])('is blocked on %s without a run', async (url) => {
    const { services } = await renderApp({ url });

    expect(services.screenCapture.blockCount).toBe(1);
  });

  test('is allowed again once the run is cleared', async () => {
    const { services } = await renderApp({ url: '/run', run: RUN });

    await pressButton('Clear');
    await pressButton('Clear report');

    expect(services.screenCapture.blockCount).toBe(0);
  });
});

describe("the picker's temporary copy", () => {
  test.each([
    { url: '/templates', action: 'Import', content: JSON.stringify(PROTOCOL), message: 'Template added' },
    { url: '/templates', action: 'Import', content: '{', message: 'The file is not valid JSON' },
    {
      url: '/library',
      action: 'Import CSV or backup',
      content: 'PZN;Name\n01234562;ASS',
      message: 'Add to library',
    },
    { url: '/library', action: 'Import CSV or backup', content: '{', message: 'Choose a file' },
  ])('is deleted by the time $url shows "$message"', async ({ url, action, content, message }) => {
    const { services } = await renderApp({ url });
    services.files.fileToPick = { name: 'picked', bytes: new Uint8Array(Buffer.from(content)) };

    await pressButton(action);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(services.files.undeletedCopies.size).toBe(0);
  });
});
