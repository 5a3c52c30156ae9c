import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/testServices';

test('shows the terms and the version on a fresh install', async () => {
  await renderApp({ shouldAcceptTerms: false });

  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('skips the gate on a relaunch of the accepted version', async () => {
  const { services, view } = await renderApp({ shouldAcceptTerms: false });
  await pressButton('Accept');
  view.unmount();

  await renderApp({ services, shouldAcceptTerms: false });

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeOnTheScreen();
});

test('shows the gate again after the version is raised', async () => {
  const { services, view } = await renderApp({ shouldAcceptTerms: false });
  await pressButton('Accept');
  view.unmount();

  await renderApp({ services: { ...services, appVersion: '1.1.0' }, shouldAcceptTerms: false });

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('opens no linked route before the terms are accepted', async () => {
  await renderApp({ url: '/tools', shouldAcceptTerms: false });

  expect(screen.queryByRole('heading', { name: 'Tools' })).toBeNull();
});

test('continues to a linked route after Accept', async () => {
  await renderApp({ url: '/tools', shouldAcceptTerms: false });

  await pressButton('Accept');

  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

test('shows the terms in German on a German phone', async () => {
  const services = await createTestServices();
  services.system.languageCodes = ['de'];

  await renderApp({ services, shouldAcceptTerms: false });

  expect(screen.getByText('Kein Medizinprodukt')).toBeOnTheScreen();
});

test('reports an acceptance that could not be stored', async () => {
  const { services } = await renderApp({ shouldAcceptTerms: false });
  services.sqlite.shouldFail = (sql) => sql.startsWith('INSERT');

  await pressButton('Accept');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('starts after a retry when the settings could not be read', async () => {
  const services = await createTestServices();
  services.sqlite.shouldFail = (sql) => sql.includes('FROM settings');
  await renderApp({ services });
  services.sqlite.shouldFail = () => false;

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeOnTheScreen();
});
