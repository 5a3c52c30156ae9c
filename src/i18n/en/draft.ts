export const draft = {
  activeDraft: 'Active draft',
  deletedIn: 'Deleted in',
  expiryWarning: 'Draft will be deleted in {{time}}',
  recordedCount: '{{count}} recorded',
  recordedAndDeviantCount: '{{count}} recorded · {{deviantCount}} deviant',
  resume: 'Resume',
  discard: 'Discard',
  keep: 'Keep',
  discardConfirmation: {
    title: 'Discard this draft?',
    message: 'Everything that you recorded will be deleted and cannot be recovered.',
    confirm: 'Discard draft',
  },
  lifetime: {
    title: 'Automatic deletion',
    explanation:
      'Patient data is never saved. This draft is deleted {{minutes}} minutes after your last edit, even while the app is in the background. Every edit restarts the countdown.',
    chooseLonger: 'Choose a longer lifetime',
    appliesToLaterDrafts: 'This also applies to later drafts. You can change it in Settings.',
    minutes: '{{count}} min',
  },
  expired: {
    title: 'Draft deleted',
    message: 'Its time ran out without an edit. You can choose a longer lifetime in Settings.',
  },
};
