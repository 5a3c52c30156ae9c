import type { sharing as english } from '../en/sharing';

export const sharing: typeof english = {
  share: {
    title: 'Vorlage teilen',
    uploading: 'Wird verschlüsselt und hochgeladen\u00A0…',
    qrCode: 'QR-Code des Links',
    deletedIn: 'Gelöscht in {{hours}}\u00A0h\u00A0{{minutes}}\u00A0min',
    deletedOnDownload: 'oder nach dem ersten Abruf',
    spokenCode: 'Code zum Vorlesen',
    copyCode: 'Code kopieren',
    codeCopied: 'Code kopiert',
    copyLink: 'Link kopieren',
    linkCopied: 'Link kopiert',
    privacy: 'Ende-zu-Ende verschlüsselt. Nur für Vorlagen, nie für Patientendaten.',
    anotherCode: 'Code für weitere Person',
    shareLink: 'Link teilen',
    message:
      'Vorlage „{{name}}“ für die App Einsatzbericht. Der Link gilt für einen Abruf innerhalb von 24 Stunden:',
    systemFailure: 'Das hat nicht geklappt. Versuche es erneut oder lies den Code vor.',
    exportFile: 'Als Datei exportieren',
    expired: {
      title: 'Dieser Code ist abgelaufen',
      message: 'Die verschlüsselte Kopie wurde gelöscht. Deine Vorlage ist unverändert.',
      action: 'Erneut teilen',
    },
  },
  receive: {
    title: 'Vorlage empfangen',
    field: 'Code oder Link',
    characterCount: '{{length}} von {{expectedLength}} Zeichen',
    recognized: { spokenCode: 'Code erkannt', link: 'Link erkannt' },
    paste: {
      action: 'Einfügen',
      empty: 'Nichts zum Einfügen. Kopiere zuerst den Link oder die ganze Nachricht.',
    },
    scan: {
      title: 'QR-Code scannen',
      subtitle: 'Vom Display des anderen Telefons',
      hint: 'Ziele auf den QR-Code auf dem anderen Telefon.',
      unrecognized: 'Dieser QR-Code ist keine geteilte Vorlage.',
    },
    privacy: 'Die Vorlage wird erst auf diesem Telefon entschlüsselt. Du siehst sie vor dem Speichern.',
    enterCode: 'Code eingeben',
    enterOtherCode: 'Anderen Code eingeben',
    importFile: 'Datei importieren',
    showDetails: 'Details anzeigen',
    prompt: {
      title: 'Eine Vorlage für dich',
      message:
        'Du kannst sie einmal abrufen. Du siehst sie vor dem Speichern, und nichts wird ungefragt ersetzt.',
    },
    download: 'Vorlage abrufen',
    downloading: 'Wird abgerufen und entschlüsselt\u00A0…',
    arrived: {
      title: 'Unverändert angekommen',
      message: 'Speichere sie jetzt: Der Code gilt nur einmal.',
    },
    contents: 'Inhalt',
    moreSections_one: 'und {{count}} weiterer Abschnitt',
    moreSections_other: 'und {{count}} weitere Abschnitte',
    save: 'Vorlage speichern',
    discard: {
      title: 'Vorlage verwerfen?',
      message: 'Sie ist noch nicht gespeichert, und ein Code gilt nur einmal. Du bräuchtest einen neuen.',
      confirm: 'Verwerfen',
    },
  },
  inputProblems: {
    empty: 'Gib den Code ein oder füge den Link ein.',
    codeTooShort: 'Der Code ist unvollständig: {{length}} von {{expectedLength}} Zeichen.',
    codeTooLong: 'Der Code ist zu lang: {{length}} statt {{expectedLength}} Zeichen.',
    codeMistyped: 'Im Code steckt ein Tippfehler. Vergleiche ihn Gruppe für Gruppe.',
    linkIncomplete: 'Der Link ist unvollständig. Kopiere ihn ganz.',
    otherRelay: 'Dieser Link gehört zu einem anderen Dienst. Lass dir die Vorlage als Datei schicken.',
    unrecognized: 'Das ist weder ein Code noch ein Link zu einer Vorlage.',
  },
  failures: {
    offline: {
      title: 'Kein Internet, Teilen nicht möglich',
      message:
        'Alles andere funktioniert weiter. Das WLAN der Bridge hat kein Internet, nutze also ein anderes Netz.',
    },
    timeout: {
      title: 'Keine Antwort nach 15\u00A0Sekunden',
      message: 'Die Verbindung ist gerade zu langsam. Deine Vorlagen sind unverändert.',
    },
    rateLimited: {
      title: 'Zu viele Anfragen',
      message: 'Warte eine Minute und versuche es dann erneut. Es ist nichts verloren gegangen.',
    },
    unavailable: {
      title: 'Teilen ist gerade gestört',
      message: 'Deine Vorlagen sind unverändert. Versuche es in ein paar Minuten erneut.',
    },
    notFound: {
      title: 'Code abgelaufen oder ungültig',
      message: 'Ein Code gilt für einen Abruf innerhalb von 24 Stunden. Lass dir einen neuen geben.',
    },
    tooLarge: {
      title: 'Zu groß zum Teilen per Code',
      message: 'Die Grenze liegt bei {{maxKilobytes}} KB. Du kannst diese Vorlage als Datei weitergeben.',
    },
    linkIncomplete: {
      title: 'Der Link ist unvollständig',
      message: 'Es wurde nichts abgerufen. Öffne den ganzen Link oder gib den Code ein.',
    },
    newerFormat: {
      title: 'Diese Vorlage braucht eine neuere App',
      message: 'Aktualisiere die App und lass dir dann einen neuen Code geben.',
    },
    templateMissing: {
      title: 'Vorlage nicht gefunden',
      message: 'Vielleicht wurde sie gelöscht. Es wurde nichts geteilt.',
    },
    damaged: {
      title: 'Beschädigt oder verändert',
      message:
        'Die Vorlage passt nicht zu diesem Code oder Link und wurde nicht geöffnet. Lass dir einen neuen geben.',
    },
    invalidTemplate: {
      title: 'Keine gültige Vorlage',
      message: 'Es wurde nichts gespeichert. Gib die Details an die Person weiter, die sie geteilt hat.',
    },
    noRelay: {
      title: 'Teilen per Code ist nicht eingerichtet',
      message:
        'Diese Version der App hat keinen Dienst zum Teilen. Du kannst Vorlagen als Datei austauschen.',
    },
  },
};
