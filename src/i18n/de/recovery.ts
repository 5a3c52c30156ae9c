import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  title: 'In der App ist ein Fehler aufgetreten',
  message: 'Vorlagen, Bibliothek und Einstellungen sind unverändert.',
  goToStart: 'Zur Startseite',
  draftKept: { title: 'Dein Entwurf ist noch da', message: 'Setze ihn auf der Startseite fort.' },
  reportText: 'Dein bisheriger Bericht',
};
