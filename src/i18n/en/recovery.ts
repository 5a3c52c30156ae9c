export const recovery = {
  title: 'An error occurred in the app',
  message: 'Your templates, library and settings are unchanged.',
  goToStart: 'Go to start',
  draftKept: { title: 'Your draft is still here', message: 'Resume it from the start screen.' },
  reportText: 'Your report so far',
};
