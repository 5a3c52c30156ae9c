import type { templates as english } from '../en/templates';

export const templates: typeof english = {
  search: 'Vorlagen suchen',
  new: 'Neu',
  newTemplate: 'Neue Vorlage',
  receive: 'Empfangen',
  share: 'Teilen',
  actionsFor: 'Aktionen für {{name}}',
  unfinished: 'Unfertig',
  acknowledge: 'OK',
  storageFailed: 'Der Speicher ist nicht verfügbar',
  kinds: {
    protocol: {
      name: 'Protokoll',
      group: 'Protokolle',
      description: 'Das Formular für einen ganzen Bericht',
    },
    block: {
      name: 'Block',
      group: 'Blöcke',
      description: 'Ein Abschnitt für jedes Protokoll und jeden Entwurf',
    },
    snippet: {
      name: 'Textbaustein',
      group: 'Textbausteine',
      description: 'Eine fertige Formulierung für Textfelder',
    },
  },
  summary: {
    sections_one: '{{count}} Abschnitt',
    sections_other: '{{count}} Abschnitte',
    items_one: '{{count}}\u00A0Eintrag',
    items_other: '{{count}}\u00A0Einträge',
    variables_one: '{{count}} Variable',
    variables_other: '{{count}} Variablen',
    fixedText: 'Fester Text',
  },
  empty: {
    title: 'Baue deine eigenen Vorlagen',
    message: 'Lege eine an, importiere eine Datei oder beginne mit den Startvorlagen.',
  },
  noMatch: {
    title: 'Keine Vorlage gefunden',
    message: 'Kein Name enthält „{{query}}“.',
    action: 'Alle Vorlagen zeigen',
  },
  starters: {
    action: 'Startvorlagen übernehmen',
    description: 'Fragt nach, bevor eine geänderte ersetzt wird',
    complete: 'Du hast schon alle Startvorlagen',
  },
  duplicate: { action: 'Duplizieren', done: 'Kopie angelegt', failed: 'Nicht dupliziert' },
  saveAsBlock: { done: 'Als Block gespeichert', failed: 'Block nicht gespeichert' },
  delete: {
    title: '„{{name}}“ löschen?',
    message: 'Das lässt sich nicht rückgängig machen. Ein Entwurf mit dieser Vorlage bleibt erhalten.',
    confirm: 'Vorlage löschen',
    done: 'Vorlage gelöscht',
    failed: 'Nicht gelöscht',
  },
  unsaved: {
    title: 'Änderungen an „{{name}}“ sind nicht gespeichert',
    message:
      'Sie bleiben nur, bis die App beendet wird. Gib Speicher frei und versuche es erneut, oder exportiere die Vorlage.',
  },
  export: {
    action: 'JSON exportieren',
    all: 'Alle exportieren',
    allDescription: 'Eine JSON-Datei als Sicherung',
    fileName: 'vorlagen',
    failed: 'Nicht exportiert',
    tooLarge: {
      cause: 'Zu groß für eine Datei',
      advice:
        'Eine Datei über {{limit}} MB ließe sich nicht wieder importieren. Exportiere die Vorlagen einzeln oder kürze sie.',
    },
    notWritten: {
      cause: 'Die Datei ließ sich nicht anlegen',
      advice: 'Deine Vorlagen sind unverändert. Prüfe den freien Speicher und versuche es erneut.',
    },
  },
  import: {
    action: 'Import',
    done_one: 'Vorlage hinzugefügt',
    done_other: '{{count}} Vorlagen hinzugefügt',
    replaced_one: 'Vorlage ersetzt',
    replaced_other: '{{count}} Vorlagen importiert',
    failed: 'Nicht importiert',
    errorPath: 'Stelle in der Datei',
    unchanged: 'Deine Vorlagen sind unverändert.',
  },
  conflict: {
    title_one: 'Diese Vorlage gibt es schon',
    title_other: '{{count}} Vorlagen gibt es schon',
    message_one: 'Behältst du beide, bekommt die neue eine Nummer. Ersetzen löscht deine Fassung.',
    message_other: 'Behältst du beide, bekommen die neuen eine Nummer. Ersetzen löscht deine Fassungen.',
    stored: 'Deine: {{summary}}',
    incoming: 'Neue: {{summary}}',
    more: 'und {{unlistedCount}} weitere',
    keepBoth: 'Beide behalten',
    replace: 'Ersetzen',
    skip_one: 'Nur die fehlende hinzufügen',
    skip_other: 'Nur die {{count}} fehlenden hinzufügen',
  },
  jsonTypes: {
    string: 'Text in Anführungszeichen',
    number: 'eine Zahl ohne Anführungszeichen',
    integer: 'eine ganze Zahl',
    boolean: 'true oder false, ohne Anführungszeichen',
    array: 'eine Liste in [ ]',
    object: 'ein Objekt in { }',
  },
  fileErrors: {
    unreadable: {
      cause: 'Die Datei ließ sich nicht öffnen',
      advice: 'Speichere sie auf dem Telefon und wähle sie erneut.',
    },
    tooLarge: {
      cause: 'Die Datei ist zu groß',
      advice: 'Eine Vorlagendatei darf bis zu {{limit}} MB haben.',
    },
    empty: { cause: 'Die Datei ist leer', advice: 'Exportiere oder lade sie noch einmal.' },
    libraryBackup: {
      cause: 'Das ist wohl eine Sicherung der Bibliothek',
      advice: 'Stelle sie im Tab Bibliothek wieder her. Vorlagen kommen als JSON-Datei.',
    },
    notUtf8: {
      cause: 'Die Datei ist kein UTF-8-Text',
      advice: 'Wähle eine JSON-Datei. Hast du sie selbst geschrieben, speichere sie mit der Codierung UTF-8.',
    },
    notJson: {
      cause: 'Die Datei ist kein gültiges JSON',
      advice:
        'Vielleicht ist sie unvollständig. Hast du sie selbst geschrieben, prüfe Kommas, Klammern und Anführungszeichen.',
    },
    noTemplates: {
      cause: 'Die Datei enthält keine Vorlage',
      advice: 'Wähle eine Datei, die im Tab Vorlagen exportiert wurde.',
    },
    newerFormat: {
      cause: 'Die Datei hat ein neueres Format',
      advice: 'Aktualisiere die App und importiere die Datei erneut.',
    },
    duplicateKey: {
      cause: 'Ein Schlüssel steht doppelt',
      advice: 'Zeile {{lineNumber}} wiederholt „{{name}}“. Einer der Werte ginge verloren.',
    },
    missingKey: { cause: 'Ein nötiger Schlüssel fehlt', advice: 'Ergänze ihn in der Datei.' },
    unknownKey: {
      cause: 'Unbekannter Schlüssel',
      advice: 'Prüfe die Schreibweise, auch Groß- und Kleinbuchstaben, oder entferne ihn.',
    },
    invalidId: { cause: 'Ungültige ID', advice: 'Eine ID ist ein Wort in Anführungszeichen, etwa "puls".' },
    invalidDate: {
      cause: 'Ungültiges oder mehrdeutiges Datum',
      advice: 'Schreibe es wie "2027-01-31T12:00:00Z".',
    },
    damagedText: {
      cause: 'Ein Text enthält ein beschädigtes Zeichen',
      advice:
        'Die Datei wurde einmal mit falscher Codierung geöffnet. Korrigiere den Text und speichere sie als UTF-8.',
    },
    tooManyItems: {
      cause: 'Zu viele Einträge',
      advice: 'Eine Vorlage darf bis zu {{limit, number}} Einträge haben.',
    },
    tooManySections: {
      cause: 'Zu viele Abschnitte',
      advice: 'Eine Vorlage darf bis zu {{limit, number}} Abschnitte haben.',
    },
    wrongType: { cause: 'Ein Wert hat den falschen Typ', advice: 'Erwartet: {{expectedType}}.' },
    unknownValue: { cause: 'Unbekannter Wert', advice: 'Erlaubt: {{allowedValues}}.' },
    duplicateId: {
      cause: 'Eine ID steht doppelt',
      advice: '„{{id}}“ ist schon vergeben. Wähle hier eine andere ID.',
    },
  },
};
