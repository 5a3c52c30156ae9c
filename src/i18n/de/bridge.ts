import type { bridge as english } from '../en/bridge';

export const bridge: typeof english = {
  defaultName: 'Bridge',
  checking: 'Suche läuft',
  states: {
    disconnected: 'Getrennt',
    connected: 'Verbunden',
    sending: 'Sendet',
    updating: 'Update läuft',
    error: 'Fehler',
  },
  links: { wifi: 'WLAN', usb: 'USB', up: 'verbunden', down: 'nicht verbunden', unknown: 'unbekannt' },
  showSend: 'Fortschritt anzeigen',
  target: {
    title: 'Zielgerät',
    sectionLabel: 'Zielgerät · Tastatur Deutsch',
    summary: '{{os}} · Deutsch',
    change: 'Ändert das Zielgerät',
    layoutHint: 'Am Zielgerät muss das Tastaturlayout Deutsch eingestellt sein.',
    names: { windows: 'Windows', macos: 'macOS', ipados: 'iPadOS', linux: 'Linux' },
  },
  failures: {
    unreachable: {
      title: 'Bridge nicht erreichbar – verbinde dich mit ihrem WLAN.',
      message: 'Nach dem Einstecken braucht die Bridge einen Moment zum Starten.',
    },
    timeout: {
      title: 'Die Bridge hat nicht rechtzeitig geantwortet.',
      message: 'Geh näher heran und prüfe ihr Kabel.',
    },
    connectionLost: { title: 'Die WLAN-Verbindung ist abgerissen.', message: 'Geh näher an die Bridge.' },
    restarted: { title: 'Die Bridge wurde neu gestartet.', message: 'Prüfe, ob ihr Kabel fest steckt.' },
    busy: {
      title: 'Die Bridge ist beschäftigt.',
      message: 'Warte, bis sie fertig ist, und versuche es erneut.',
    },
    usbDisconnected: {
      title: 'Keine USB-Verbindung zum Zielgerät.',
      message: 'Prüfe das Kabel und wecke das Zielgerät auf.',
    },
    capsLockOn: { title: 'Die Feststelltaste ist aktiv.', message: 'Schalte sie am Zielgerät aus.' },
    stopped: {
      title: 'Das Tippen wurde angehalten.',
      message: 'Die Bridge tippt erst wieder, wenn du sendest.',
    },
    suspended: {
      title: 'Die App war im Hintergrund.',
      message: 'Lass sie geöffnet, solange die Bridge tippt.',
    },
    rejected: {
      title: 'Die Bridge meldet einen Fehler.',
      message: 'Passiert das noch einmal, zieh die Bridge ab und steck sie wieder ein.',
    },
  },
  join: 'Mit WLAN verbinden',
  joinFailures: {
    cancelled: {
      title: 'Verbinden abgebrochen',
      message: 'Versuche es erneut und bestätige die Nachfrage des Telefons.',
    },
    permissionDenied: {
      title: 'Zum Verbinden fehlt eine Berechtigung',
      message:
        'Erlaube den Standortzugriff oder wähle das WLAN der Bridge selbst aus. Die App liest deinen Standort nie.',
    },
    locationOff: {
      title: 'Standort ist ausgeschaltet',
      message:
        'Android findet WLANs nur mit eingeschaltetem Standort. Schalte ihn ein und versuche es erneut.',
    },
    wifiOff: { title: 'WLAN ist ausgeschaltet', message: 'Schalte WLAN ein und versuche es erneut.' },
    failed: {
      title: 'WLAN-Verbindung fehlgeschlagen',
      message:
        'Prüfe, ob die Bridge Strom hat und in der Nähe ist und ob Name und Passwort zum Etikett passen.',
    },
    noAnswer: {
      title: 'Verbunden, aber keine Bridge antwortet',
      message:
        'Prüfe, ob es das WLAN der Bridge ist. Erlaube der App auf iPhone und iPad „Lokales Netzwerk“.',
    },
  },
  otherBridge: {
    title: 'Das ist nicht deine gekoppelte Bridge',
    message: 'Es antwortet „{{name}}“. Sie steckt vielleicht am Gerät einer anderen Besatzung.',
    pairedName: 'Gekoppelt mit „{{name}}“',
    joinPaired: 'Zu „{{name}}“ wechseln',
    confirm: 'An „{{name}}“ senden',
  },
  pairing: {
    title: 'Bridge koppeln',
    pairOther: 'Andere Bridge koppeln',
    subtitle: 'QR-Code auf dem Gerät scannen',
    scanHint: 'Scanne den QR-Code auf der Bridge.',
    invalidLabel: 'Kein Etikett einer Bridge.',
    enterManually: 'Von Hand eingeben',
    scanInstead: 'QR-Code scannen',
    formHint:
      'Beides steht auf dem Etikett der Bridge und wird verschlüsselt auf diesem Telefon gespeichert.',
    ssid: 'WLAN-Name',
    ssidError: 'Gib 1 bis 32 Zeichen ein',
    password: 'Passwort',
    passwordError: 'Gib 8 bis 63 Zeichen ohne Umlaute ein',
    submit: 'Koppeln',
    joining: 'WLAN wird verbunden …',
    paired: 'Bridge gekoppelt',
    loadError: 'Die Kopplung ist nicht lesbar',
    loadErrorMessage: 'Kopple die Bridge erneut. Bis dahin fragt die App vor jedem Senden nach.',
    forget: 'Bridge entfernen',
    forgetTitle: '„{{name}}“ entfernen?',
    forgetMessage: 'Ihr Passwort wird aus der App gelöscht. Mit dem Etikett kannst du sie wieder koppeln.',
    forgetConfirm: 'Entfernen',
  },
  test: {
    title: 'Testzeile tippen',
    subtitle: 'Prüft Umlaute und Sonderzeichen',
    instruction: 'Setze den Cursor am Zielgerät in ein leeres Textfeld.',
    expected: 'Diese Zeile soll erscheinen',
    type: 'Jetzt tippen',
    typeAgain: 'Noch einmal tippen',
    typed: 'Testzeile getippt',
    typedMessage: 'Stimmt sie am Zielgerät überein, ist alles bereit.',
    mismatches: 'Wenn sie anders aussieht',
    swappedLetters: {
      title: 'y und z sind vertauscht',
      fix: 'Stelle das Tastaturlayout am Zielgerät auf Deutsch.',
    },
    swappedKeys: {
      title: '< kommt als ^ an',
      fix: 'Manche Macs und iPads vertauschen diese beiden Tasten.',
      otherTargetFix: 'Das passiert an Mac und iPad. Wähle macOS oder iPadOS als Zielgerät.',
      toggle: '< und ^ tauschen',
    },
    missingCharacters: {
      title: 'Es fehlen Zeichen',
      fix: 'Wähle ein langsameres Tempo, vor allem bei einem Remote-Desktop.',
    },
    autocorrection: {
      title: 'Buchstaben ändern sich',
      fix: 'Schalte Autokorrektur und automatische Großschreibung am Zielgerät aus. Sie können Wörter im Bericht verändern.',
    },
  },
  firmware: {
    title: 'Firmware-Update',
    installedVersion: 'Installiert: {{version}}',
    requirement: 'Nur mit verbundener, freier Bridge',
    introTitle: 'Wähle eine Firmware-Datei',
    intro:
      'Die signierte Datei bekommst du von der Person, die die Bridge eingerichtet hat. Sie endet auf .fw.',
    pick: 'Datei wählen',
    pickOther: 'Andere Datei wählen',
    question: 'Auf „{{name}}“ installieren?',
    installed: 'Installiert',
    inFile: 'Neu',
    alreadyInstalled: 'Diese Version ist schon installiert.',
    install: 'Installieren',
    keepPowered: 'Lass die Bridge eingesteckt und die App geöffnet. Die Bridge startet einmal neu.',
    uploading: 'Firmware {{version}} wird übertragen',
    restarting: 'Die Bridge startet neu',
    restartingMessage: 'Die App wartet, bis sie Version {{version}} meldet. Das kann eine Minute dauern.',
    done: 'Firmware {{version}} ist installiert',
    doneMessage: 'Die Bridge wurde neu gestartet und meldet die neue Version.',
    failures: {
      unreadableFile: {
        title: 'Die Datei ist nicht lesbar',
        message: 'Die Bridge ist unverändert. Speichere die Datei auf diesem Telefon und wähle sie erneut.',
      },
      tooLarge: {
        title: 'Die Datei ist zu groß',
        message: 'Firmware hat höchstens 16 MB. Die Bridge ist unverändert.',
      },
      invalidHeader: {
        title: 'Keine Firmware-Datei',
        message: 'Die Bridge ist unverändert. Wähle eine Datei mit der Endung .fw.',
      },
      unsupportedFormat: {
        title: 'Unbekanntes Firmware-Format',
        message: 'Die Datei ist für eine neuere App oder Bridge. Die Bridge ist unverändert.',
      },
      lengthMismatch: {
        title: 'Die Datei ist unvollständig',
        message: 'Die Bridge ist unverändert. Besorge dir die Datei noch einmal.',
      },
      digestMismatch: {
        title: 'Die Datei ist beschädigt',
        message: 'Die Bridge ist unverändert. Besorge dir die Datei noch einmal.',
      },
      invalidSignature: {
        title: 'Die Bridge vertraut dieser Datei nicht',
        message:
          'Die Signatur passt nicht, deshalb wurde nichts installiert. Frag die Person, die die Bridge eingerichtet hat.',
      },
      busy: {
        title: 'Die Bridge ist beschäftigt',
        message: 'Es wurde nichts installiert. Warte, bis sie fertig ist, und versuche es erneut.',
      },
      unreachable: {
        title: 'Das Update hat nicht begonnen',
        message:
          'Die Bridge antwortet nicht und ist unverändert. Verbinde dich mit ihrem WLAN und versuche es erneut.',
      },
      bridgeChanged: {
        title: 'Eine andere Bridge hat geantwortet',
        message:
          'Es wurde nichts installiert. Verbinde dich mit dem WLAN deiner Bridge und versuche es erneut.',
      },
      uploadInterrupted: {
        title: 'Die Übertragung ist abgerissen',
        message:
          'Die Bridge installiert nur vollständige Dateien und funktioniert weiter. Geh näher heran und versuche es erneut.',
      },
      rejected: {
        title: 'Die Bridge lehnt die Datei ab',
        message: 'Sie behält ihre Firmware. Zieh sie ab, steck sie wieder ein und versuche es erneut.',
      },
      rolledBack: {
        title: 'Die neue Firmware startet nicht',
        message: 'Die Bridge läuft wieder mit der vorherigen Firmware. Bitte um eine neue Datei.',
      },
      restartTimeout: {
        title: 'Das Update ist nicht bestätigt',
        message:
          'Die Bridge hat sich nicht zurückgemeldet. Verbinde dich mit ihrem WLAN und prüfe die Version im Tab Bridge.',
      },
    },
  },
  percent: '{{percent}} %',
};
