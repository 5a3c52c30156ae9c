import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Einsatzbericht',
  tabs: {
    capture: 'Einsatz',
    templates: 'Vorlagen',
    tools: 'Rechner',
    library: 'Bibliothek',
    bridge: 'Bridge',
  },
  back: 'Zurück',
  cancel: 'Abbrechen',
  clearSearch: 'Suche leeren',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  loading: 'Wird geladen',
  moreActions: 'Weitere Aktionen',
  next: 'Weiter',
  openSettings: 'Einstellungen öffnen',
  remove: 'Entfernen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  settings: 'Einstellungen',
  untitled: 'Ohne Namen',
  insertSources: {
    news2: 'NEWS2',
    gcs: 'GCS',
    lams: 'LAMS',
    ecgAxis: 'Herzachse',
    bmi: 'BMI',
    packYears: 'Pack-Years',
    medication: 'Medikation',
  },
  numberError: {
    malformed: 'Keine Zahl',
    between: 'Erlaubt: {{min}} bis {{max}}',
    atLeast: 'Mindestens {{min}}',
    atMost: 'Höchstens {{max}}',
  },
  loadError: {
    title: 'Speicher nicht lesbar',
    message:
      'Es wurde nichts gelöscht. Versuche es erneut und prüfe, ob auf dem Telefon noch Platz frei ist.',
  },
  saveError: {
    title: 'Nicht gespeichert',
    message: 'Der bisherige Stand ist unverändert. Prüfe den freien Speicher und versuche es erneut.',
  },
  openSettingsWarning: {
    title: 'Dein Entwurf kann verloren gehen',
    message:
      'Wenn du eine Berechtigung änderst, kann die App beendet und der Entwurf gelöscht werden. Sende den Bericht möglichst vorher.',
    confirm: 'Trotzdem öffnen',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Vielleicht ist der Link unvollständig.',
    action: 'Zur Startseite',
  },
};
