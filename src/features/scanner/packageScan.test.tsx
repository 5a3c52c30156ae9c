import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildRun } from '../../../test/builders';
import {
  changeAppState,
  enterText,
  pressButton,
  pressControl,
  scanCode,
  settleApp,
} from '../../../test/interactions';
import { AMLODIPINE } from '../../../test/libraryFixtures';
import { buildPlanPayload } from '../../../test/medicationBuilders';
import { renderApp } from '../../../test/renderApp';
import { readPreviewText } from '../../../test/reportPreview';
import { createTestServices } from '../../../test/testServices';
import type { Run } from '../../domain/run/run';
import type { CameraPermission } from '../../services/camera';
import { findLibraryEntriesByPzn, saveLibraryEntry } from '../../services/storage/libraryRepository';

async function openScanner({
  permission = 'granted',
  run,
}: { permission?: CameraPermission; run?: Run } = {}) {
  const services = await createTestServices();
  services.camera.permission = permission;
  return renderApp({ url: '/scanner?mode=package', services, run });
}

async function typePzn(text: string): Promise<void> {
  await pressButton('Enter PZN');
  await enterText('PZN', text);
}

describe('acceptance check 6', () => {
  test('the manual PZN 01234562 passes the check', async () => {
    await openScanner();

    await typePzn('01234562');

    expect(screen.getByText('Valid PZN')).toBeOnTheScreen();
  });

  test('the manual PZN 01234563 is invalid and is not added', async () => {
    const { scanStore } = await openScanner();

    await typePzn('01234563');
    await pressButton('Add');

    expect(screen.getByText(/^Invalid PZN/)).toBeOnTheScreen();
    expect(scanStore.getState().data.lines).toEqual([]);
  });
});

test('collects a bag of packages without duplicates', async () => {
  const { services } = await openScanner({ run: buildRun() });

  for (const payload of ['-01234562', '4150076543256', '9N110123456224']) {
    await scanCode(services.camera, payload);
  }
  await pressButton('Insert 2 medications');

  expect(await readPreviewText()).toBe('Medication packages:\n- PZN 01234562\n- PZN 07654325');
});

test('plays one haptic for a package that stays in view', async () => {
  const { services } = await openScanner();

  await scanCode(services.camera, '-01234562');
  await scanCode(services.camera, '-01234562');

  expect(services.haptics.playedEffects).toEqual(['success']);
});

test('shows the library entry that matches a package', async () => {
  const { services, database } = await openScanner();
  await saveLibraryEntry(database, AMLODIPINE);

  await scanCode(services.camera, '-01234562');

  expect(screen.getByText('Amlodipin 5 mg')).toBeOnTheScreen();
  expect(screen.queryByText('Add to library')).toBeNull();
});

test('"Add to library" stores an unknown package and names its line', async () => {
  const { services, database } = await openScanner();
  await scanCode(services.camera, '-01234562');

  await pressButton('Add to library');
  await enterText('Name', 'Torasemid 10 mg');
  await pressButton('Save');

  expect(await findLibraryEntriesByPzn(database, ['01234562'])).toMatchObject([{ name: 'Torasemid 10 mg' }]);
  expect(screen.getByText('Torasemid 10 mg')).toBeOnTheScreen();
});

test('a name that is corrected in the library form is corrected in the report', async () => {
  const { services } = await openScanner({ run: buildRun() });
  await scanCode(services.camera, '-01234562');
  await pressButton('Name for PZN 01234562');
  await enterText('Name and strength', 'Torasemid 100 mg');
  await pressButton('Done');

  await pressButton('Add to library');
  await enterText('Name', 'Torasemid 10 mg');
  await pressButton('Save');
  await pressButton('Insert 1 medication');

  expect(await readPreviewText()).toBe('Medication packages:\n- Torasemid 10 mg');
});

test('a package keeps its name when the look-up of the next package fails', async () => {
  const { services, database } = await openScanner();
  await saveLibraryEntry(database, AMLODIPINE);
  await scanCode(services.camera, '-01234562');
  jest.spyOn(database, 'queryRows').mockRejectedValue(new Error('SQLITE_IOERR'));

  await scanCode(services.camera, '4150076543256');

  expect(screen.getByText('Amlodipin 5 mg')).toBeOnTheScreen();
});

test('ignores a package that comes into view while a line is edited', async () => {
  const { services, scanStore } = await openScanner();
  await scanCode(services.camera, '-01234562');
  await pressButton('Name for PZN 01234562');

  await scanCode(services.camera, '4150076543256');

  expect(scanStore.getState().data.lines).toMatchObject([{ pzn: '01234562' }]);
});

test('two taps on Insert before the next render insert a package once', async () => {
  const { services, runStore } = await openScanner({ run: buildRun() });
  await scanCode(services.camera, '-01234562');
  const insertButton = screen.getByRole('button', { name: 'Insert 1 medication' });

  await act(async () => {
    fireEvent.press(insertButton);
    fireEvent.press(insertButton);
  });

  expect(runStore.getState().run?.inserts).toMatchObject([{ pzn: '01234562' }]);
});

test('inserting packages leads on to a plan that is not inserted yet', async () => {
  const { services } = await renderApp({ url: '/scanner', run: buildRun() });
  await scanCode(services.camera, buildPlanPayload('<S><M a="Metformin"/></S>'));
  await pressControl('tab', 'Package');
  await scanCode(services.camera, '-01234562');

  await pressButton('Insert 1 medication');

  expect(screen.getByRole('checkbox', { name: /Metformin/ })).toBeOnTheScreen();
});

test('closing the PZN sheet keeps the typed digits', async () => {
  await openScanner();
  await typePzn('0123');

  await pressButton('Close');
  await pressButton('Enter PZN');

  expect(screen.getByLabelText('PZN')).toHaveDisplayValue('0123');
});

describe('camera', () => {
  test('asks for the permission on first use', async () => {
    const { services } = await openScanner({ permission: 'undetermined' });

    expect(services.camera.previewProps).toBeDefined();
  });

  test('manual PZN entry works without the permission', async () => {
    await openScanner({ permission: 'blocked' });

    await typePzn('01234562');
    await pressButton('Add');

    expect(screen.getByText('PZN 01234562')).toBeOnTheScreen();
  });

  test('during a run, manual entry comes before Open Settings', async () => {
    await openScanner({ permission: 'blocked', run: buildRun() });

    const [firstButton, secondButton] = screen.getAllByRole('button', { name: /Enter PZN|Open Settings/ });
    expect(firstButton).toHaveAccessibleName('Enter PZN');
    expect(secondButton).toHaveAccessibleName('Open Settings');
  });

  test('starts when the user returns from the settings with the permission', async () => {
    const { services } = await openScanner({ permission: 'blocked' });

    services.camera.permission = 'granted';
    changeAppState('active');
    await settleApp();

    expect(services.camera.previewProps).toBeDefined();
  });

  test('stops while another screen is in front', async () => {
    const { services } = await openScanner();

    act(() => router.push('/terms'));
    await settleApp();

    expect(services.camera.previewProps).toBeUndefined();
  });

  test('stops in the background', async () => {
    const { services } = await openScanner();

    changeAppState('background');

    expect(services.camera.previewProps).toBeUndefined();
  });

  test('can be restarted after a failure', async () => {
    const { services } = await openScanner();
    act(() => services.camera.previewProps?.onError());

    await pressButton('Try again');

    expect(services.camera.previewProps).toBeDefined();
  });

  test.each([
    ['Torch', { isTorchOn: true, isZoomedIn: false }],
    ['Zoom', { isTorchOn: false, isZoomedIn: true }],
  ])('follows the %s switch', async (name, expectedProps) => {
    const { services } = await openScanner();

    await pressControl('switch', name);

    expect(services.camera.previewProps).toMatchObject(expectedProps);
  });
});
