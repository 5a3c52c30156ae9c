import type { draft as english } from '../en/draft';

export const draft: typeof english = {
  activeDraft: 'Laufender Entwurf',
  deletedIn: 'Gelöscht in',
  expiryWarning: 'Entwurf wird in {{time}} gelöscht',
  recordedCount: '{{count}} erfasst',
  recordedAndDeviantCount: '{{count}} erfasst · {{deviantCount}} abweichend',
  resume: 'Fortsetzen',
  discard: 'Verwerfen',
  keep: 'Behalten',
  discardConfirmation: {
    title: 'Entwurf verwerfen?',
    message: 'Alles, was du erfasst hast, wird unwiderruflich gelöscht.',
    confirm: 'Entwurf verwerfen',
  },
  lifetime: {
    title: 'Automatisches Löschen',
    explanation:
      'Patientendaten werden nie gespeichert. Dieser Entwurf wird {{minutes}} Minuten nach deiner letzten Änderung gelöscht, auch im Hintergrund. Jede Änderung startet die Zeit neu.',
    chooseLonger: 'Längere Lebensdauer wählen',
    appliesToLaterDrafts: 'Gilt auch für spätere Entwürfe. Du kannst das in den Einstellungen ändern.',
    minutes: '{{count}} min',
  },
  expired: {
    title: 'Entwurf gelöscht',
    message: 'Seine Zeit ist ohne Änderung abgelaufen. In den Einstellungen kannst du sie verlängern.',
  },
};
