import { screen } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  buildFinding,
  buildNumberItem,
  buildRun,
  buildSection,
  buildTemplate,
  buildTextItem,
} from '../../../test/builders';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { readPreviewText } from '../../../test/reportPreview';
import type { Item, Template } from '../../domain/template/template';

const SPEECH = buildFinding({ id: 'speech', label: 'Speech', normalText: 'Speech clear' });
const ONSET: Item = { id: 'onset', type: 'time', label: 'Onset' };
const ACCESS: Item = { id: 'access', type: 'choice', label: 'Access', options: ['IV', 'IO'] };

function renderForm(overrides: Parameters<typeof buildTemplate>[0] = {}, templates: Template[] = []) {
  return renderApp({ url: '/run', run: buildRun({ template: buildTemplate(overrides) }), templates });
}

describe('findings', () => {
  test('previews a deviant finding with its detail and omits those not recorded', async () => {
    await renderForm({ items: [buildFinding(), SPEECH] });

    await pressControl('radio', 'Pupils: Deviant');
    await enterText('Pupils: detail', 'anisocoria');

    expect(await readPreviewText()).toBe('Exam\nPupils: anisocoria');
  });

  test('shows the normal text of a finding that is not recorded', async () => {
    await renderForm();

    expect(screen.getByRole('radio', { name: 'Pupils: Not recorded' })).toBeChecked();
    expect(screen.getByText('Pupils equal')).toBeOnTheScreen();
  });

  test('fills the detail from a one-tap option', async () => {
    await renderForm({ items: [buildFinding({ options: ['right larger', 'left larger'] })] });

    await pressControl('radio', 'Pupils: Deviant');
    await pressControl('checkbox', 'left larger');

    expect(await readPreviewText()).toBe('Exam\nPupils: left larger');
  });

  test('keeps the detail across a status change', async () => {
    await renderForm();
    await pressControl('radio', 'Pupils: Deviant');
    await enterText('Pupils: detail', 'anisocoria');

    await pressControl('radio', 'Pupils: Confirmed');
    await pressControl('radio', 'Pupils: Deviant');

    expect(screen.getByLabelText('Pupils: detail')).toHaveDisplayValue('anisocoria');
  });

  test("takes the focus from another finding's detail on a status tap", async () => {
    await renderForm({ items: [buildFinding({ options: ['left larger'] }), SPEECH] });
    await pressControl('radio', 'Speech: Deviant');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressControl('radio', 'Pupils: Deviant');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('keeps a deviant finding on Confirm remaining', async () => {
    await renderForm({ items: [buildFinding(), SPEECH] });
    await pressControl('radio', 'Pupils: Deviant');

    await pressButton('Exam: Confirm remaining');

    expect(await readPreviewText()).toBe('Exam\nPupils: deviant\nSpeech clear');
  });

  test('limits Confirm remaining to its section', async () => {
    const otherSection = buildSection({ id: 'other', title: 'Other', items: [buildFinding({ id: 'skin' })] });
    await renderForm({ sections: [buildSection({ items: [buildFinding(), SPEECH] }), otherSection] });

    await pressButton('Exam: Confirm remaining');

    expect(await readPreviewText()).toBe('Exam\nPupils equal\nSpeech clear');
  });

  test('marks a completed section on its chip', async () => {
    await renderForm();

    await pressControl('radio', 'Pupils: Confirmed');

    expect(screen.getByRole('tab', { name: 'Exam, complete' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('shows the last changed line without expanding the preview', async () => {
    await renderForm({ items: [buildNumberItem()] });

    await enterText('Pulse', '80');

    expect(screen.getByText('Pulse: 80 /min')).toBeOnTheScreen();
  });

  test('flags an out-of-range number', async () => {
    await renderForm({ items: [buildNumberItem()] });

    await enterText('Pulse', '800');

    expect(screen.getByText('Allowed: 0 to 300')).toBeOnTheScreen();
  });

  test('offers a sign button for a number that can be negative', async () => {
    await renderForm({ items: [{ id: 'be', type: 'number', label: 'BE', min: -30 }] });
    await enterText('BE', '4');

    await pressButton('BE: Change sign');

    expect(await readPreviewText()).toBe('Exam\nBE: -4');
  });

  test('replaces the option of a single choice', async () => {
    await renderForm({ items: [ACCESS] });

    await pressControl('radio', 'IV');
    await pressControl('radio', 'IO');

    expect(await readPreviewText()).toBe('Exam\nAccess: IO');
  });

  test('prints the options of a multiple choice in template order', async () => {
    await renderForm({ items: [{ ...ACCESS, multi: true }] });

    await pressControl('checkbox', 'IO');
    await pressControl('checkbox', 'IV');

    expect(await readPreviewText()).toBe('Exam\nAccess: IV, IO');
  });

  test('enters the current time with Now', async () => {
    await renderForm({ items: [ONSET] });
    jest.setSystemTime(new Date(2020, 0, 4, 14, 5));

    await pressButton('Onset: Now');

    expect(await readPreviewText()).toBe('Exam\nOnset: 14:05');
  });

  test('previews typographic characters as they will be typed', async () => {
    await renderForm({ items: [buildTextItem()] });

    await enterText('Notes', '„1½“ – SpO₂');

    expect(await readPreviewText()).toBe('Exam\nNotes: "1 1/2" - SpO2');
  });
});

describe('blocks and snippets', () => {
  const snippet = buildTemplate({
    kind: 'snippet',
    name: 'IV access',
    outputPattern: 'Cannula in {{site}}.',
    items: [{ id: 'site', type: 'variable', label: 'Site' }],
  });

  test('keeps the values of a block that is switched off and on', async () => {
    await renderForm({ sections: [buildSection({ optional: true, items: [buildTextItem()] })] });
    await pressControl('switch', 'Exam');
    await enterText('Notes', 'fall');

    await pressControl('switch', 'Exam');
    await pressControl('switch', 'Exam');

    expect(await readPreviewText()).toBe('Exam\nNotes: fall');
  });

  test('adds a stored block to the run', async () => {
    await renderForm({}, [buildTemplate({ kind: 'block', name: 'Recheck', items: [buildNumberItem()] })]);

    await pressButton('Insert');
    await pressButton(/Recheck/);
    await enterText('Pulse', '90');

    expect(await readPreviewText()).toBe('Exam\nPulse: 90 /min');
  });

  test('appends a snippet with its variables to a text field', async () => {
    await renderForm({ items: [buildTextItem()] }, [snippet]);
    await enterText('Notes', 'Calm.');

    await pressButton('Notes: Insert snippet');
    await pressButton(/IV access/);
    await enterText('Site', 'left hand');
    await pressButton('Insert text');

    expect(await readPreviewText()).toBe('Exam\nNotes: Calm.\nCannula in left hand.');
  });

  test("keeps a snippet's variables when its sheet is closed", async () => {
    await renderForm({ items: [buildTextItem()] }, [snippet]);
    await pressButton('Notes: Insert snippet');
    await pressButton(/IV access/);
    await enterText('Site', 'left hand');

    await pressButton('Close');
    await pressButton(/IV access/);

    expect(screen.getByLabelText('Site')).toHaveDisplayValue('left hand');
  });
});

describe('above the keyboard', () => {
  const defaultWindow = Dimensions.get('window');

  afterAll(() => {
    Dimensions.set({ window: defaultWindow });
    jest.mocked(useKeyboardState).mockReturnValue(false);
  });

  test.each([
    { height: 568, chipCount: 0 },
    { height: 844, chipCount: 1 },
  ])('a window $height points high shows $chipCount section chips', async ({ height, chipCount }) => {
    Dimensions.set({ window: { width: 390, height, scale: 2, fontScale: 1 } });
    jest.mocked(useKeyboardState).mockReturnValue(true);

    await renderForm();

    expect(screen.queryAllByRole('tab')).toHaveLength(chipCount);
  });
});

describe('screen', () => {
  test('keeps the screen awake while open', async () => {
    const { services } = await renderForm();

    expect(services.keepAwake.lockCount).toBe(1);
  });

  test('wipes the run when Clear is confirmed', async () => {
    const { runStore } = await renderForm();

    await pressButton('Clear');
    await pressButton('Clear report');

    expect(runStore.getState().run).toBeUndefined();
  });

  test('keeps the run when Clear is cancelled', async () => {
    const { runStore } = await renderForm();

    await pressButton('Clear');
    await pressButton('Cancel');

    expect(runStore.getState().run).toBeDefined();
  });
});
