import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildRun, buildTemplate } from '../../../../test/builders';
import { pressButton, pressControl, settleApp } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { readPreviewText } from '../../../../test/reportPreview';
import { createTestServices } from '../../../../test/testServices';

test('shows the empty template state after Accept on a fresh install', async () => {
  await renderApp({ shouldAcceptTerms: false });

  await pressButton('Accept');

  expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create template' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

test('reaches a usable report in three taps from the first launch', async () => {
  await renderApp({ shouldAcceptTerms: false });

  await pressButton('Accept');
  await pressButton('Add starter templates');
  await pressButton(/Standard call/);

  expect(screen.getByLabelText('Presenting situation')).toBeOnTheScreen();
});

test('shows a storage failure in place of the empty state', async () => {
  const services = await createTestServices();
  services.sqlite.shouldFail = (sql) => sql.includes('FROM templates');

  await renderApp({ services });

  expect(screen.getByText('Storage could not be read')).toBeOnTheScreen();
  expect(screen.queryByText('No templates yet')).toBeNull();
});

test('counts the recorded and deviant items of the draft', async () => {
  await renderApp({ run: buildRun({ values: { pupils: { status: 'deviant' } } }) });

  expect(screen.getByText('1 recorded · 1 deviant')).toBeOnTheScreen();
});

test('asks before another run replaces the draft', async () => {
  const { runStore } = await renderApp({ run: buildRun(), templates: [buildTemplate({ name: 'Other' })] });

  await pressButton(/Other/);

  expect(screen.getByText('Start a new report?')).toBeOnTheScreen();
  expect(runStore.getState().run?.id).toBe('run-1');
});

test('does not offer to replace the run that a double tap started', async () => {
  await renderApp({ templates: [buildTemplate()] });
  const protocolRow = screen.getByRole('button', { name: /Test protocol/ });

  fireEvent.press(protocolRow);
  fireEvent.press(protocolRow);
  await settleApp();

  expect(screen.queryByText('Start a new report?')).toBeNull();
});

test('wipes the run when Discard is confirmed', async () => {
  const { runStore } = await renderApp({ run: buildRun() });

  await pressButton('Discard');
  await pressButton('Discard draft');

  expect(runStore.getState().run).toBeUndefined();
});

test('resumes the draft from another tab', async () => {
  const { view } = await renderApp({ url: '/tools', run: buildRun() });

  await pressButton('Resume');

  expect(view.getPathname()).toBe('/run');
});

test("writes generated words in the template's language", async () => {
  await renderApp({ templates: [buildTemplate({ language: 'de' })] });
  await pressButton(/Test protocol/);

  await pressControl('radio', 'Pupils: Deviant');

  expect(await readPreviewText()).toBe('Exam\nPupils: abweichend');
});

test('keeps the run intact when its template is deleted', async () => {
  const { services, queryClient } = await renderApp({ templates: [buildTemplate()] });
  await pressButton(/Test protocol/);
  await pressControl('radio', 'Pupils: Confirmed');

  await services.sqlite.executeSql('DELETE FROM templates');
  await act(() => queryClient.invalidateQueries());
  await settleApp();

  expect(await readPreviewText()).toBe('Exam\nPupils equal');
});
