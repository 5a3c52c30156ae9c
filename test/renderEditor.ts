import type { Template } from '../src/domain/template/template';
import { loadTemplates } from '../src/services/storage/templateRepository';
import { buildTemplate } from './builders';
import { advanceTime, settleApp } from './interactions';
import { renderApp } from './renderApp';

// expo-router's test library installs Reanimated's partial mock, on which react-native-sortables cannot render.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  // Jest's scroll view has no native tag, which Reanimated warns about for every sortable list.
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  return reanimated;
});

/** Stores `template` and `otherTemplates`, and opens the editor on `template`. */
export async function renderEditor(template = buildTemplate(), otherTemplates: Template[] = []) {
  const app = await renderApp({ url: `/template/${template.id}`, templates: [template, ...otherTemplates] });
  const getStoredTemplate = async () => (await loadTemplates(app.database))[0];
  return {
    ...app,
    getStoredTemplate,
    /** Lets the autosave run, and returns what it stored. */
    waitForSave: async () => {
      await advanceTime(800);
      await settleApp();
      return getStoredTemplate();
    },
  };
}
