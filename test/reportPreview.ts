import { screen } from '@testing-library/react-native';
import { pressButton } from './interactions';

/** Expands the preview on the run screen, reads it and closes it again. */
export async function readPreviewText(): Promise<string> {
  await pressButton('Show the full report');
  const previewText: string = screen.getByTestId('report-preview').props.children;
  await pressButton('Close');
  return previewText;
}
