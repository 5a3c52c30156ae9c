import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTemplate } from '../../../test/builders';
import { advanceTime, enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function enterNews2Case(): Promise<void> {
  await enterText('Respiratory rate', '22');
  await enterText('SpO2', '95');
  await enterText('Systolic BP', '105');
  await enterText('Pulse', '115');
  await enterText('Temperature', '37,0');
  await pressControl('radio', 'On oxygen: No');
  await pressControl('radio', 'Alert');
}

describe('NEWS2', () => {
  beforeEach(async () => {
    await renderApp({ url: '/calculator/news2' });
  });

  test('starts with no input chosen', () => {
    expect(screen.getByText('7 entries still needed')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('shows the total, its band and its source', async () => {
    await enterNews2Case();

    expect(screen.getByRole('status')).toHaveTextContent(
      '6Medium · 5–6NEWS2, Royal College of Physicians 2017',
    );
  });

  test('shows the points of a parameter before the others are entered', async () => {
    await enterText('Pulse', '115');

    expect(screen.getByLabelText('Pulse: 2 points')).toBeOnTheScreen();
  });

  test('shows the single-parameter flag beside a high band', async () => {
    await enterNews2Case();
    await pressControl('radio', 'New confusion');

    expect(screen.getByText('High · 7–20')).toBeOnTheScreen();
    expect(screen.getByText('Single parameter scores 3')).toBeOnTheScreen();
  });

  test('scores SpO2 on scale 2 once that is selected', async () => {
    await enterNews2Case();
    await pressButton('Change SpO2 scale 1');
    await pressControl('radio', /Scale 2/);

    expect(screen.getByLabelText('SpO2: 0 points')).toBeOnTheScreen();
  });

  test.each([
    ['Respiratory rate', '220', 'Allowed: 0 to 100'],
    ['Temperature', '37a', 'Not a number'],
    ['Pulse', '90,5', 'Whole numbers only'],
  ])('flags %s "%s" and withdraws the result', async (name, text, expectedMessage) => {
    await enterNews2Case();
    await enterText(name, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(`Still needed: ${name}`)).toBeOnTheScreen();
  });

  test('flags a value that lacks digits only after its field is left', async () => {
    await enterText('Temperature', '3');
    expect(screen.queryByText('Allowed: 10 to 47')).toBeNull();

    fireEvent(screen.getByLabelText('Temperature'), 'blur');

    expect(screen.getByText('Allowed: 10 to 47')).toBeOnTheScreen();
  });
});

test('shows no GCS total when a component is not testable', async () => {
  await renderApp({ url: '/calculator/gcs' });

  await pressControl('radio', 'Eye opening: To sound (3)');
  await pressControl('radio', 'Verbal response: Not testable (NT)');
  await pressControl('radio', 'Motor response: Obeys commands (6)');

  expect(screen.getByText('No total')).toBeOnTheScreen();
});

test('draws the axis of a lead that is made negative with the sign control', async () => {
  await renderApp({ url: '/calculator/ecgAxis' });
  await enterText('Net QRS in I', '5');
  await enterText('Net QRS in aVF', '5');

  await pressControl('radio', 'Net QRS in aVF: negative');

  expect(screen.getByLabelText('Hexaxial circle with the axis at -45.0°')).toBeOnTheScreen();
});

test('opens the Tools tab for a link to an unknown calculator', async () => {
  await renderApp({ url: '/calculator/unknown' });

  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

describe('inputs without a run', () => {
  async function enterWeight() {
    const app = await renderApp({ url: '/tools', settings: { draftTtlMin: 5 } });
    await pressButton(/BMI/);
    await enterText('Weight', '83');
    return app;
  }

  test('survive going back', async () => {
    await enterWeight();

    await pressButton('Close');
    await pressButton(/BMI/);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('83');
  });

  test('are wiped from the open calculator after the draft lifetime', async () => {
    await enterWeight();
    await advanceTime(295_000);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('83');

    await advanceTime(6_000);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
  });

  test('are wiped when a run starts', async () => {
    const { runStore } = await enterWeight();
    await pressButton('Close');

    act(() => runStore.getState().actions.startRun(buildTemplate(), 'en'));
    await pressButton(/BMI/);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('');
  });

  test('cannot be inserted', async () => {
    await enterWeight();
    await enterText('Height', '180');

    expect(screen.queryByRole('button', { name: 'Insert into report' })).toBeNull();
  });

  test('are protected from screenshots', async () => {
    const { services } = await enterWeight();

    expect(services.screenCapture.blockCount).toBe(1);
  });
});
