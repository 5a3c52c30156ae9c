import type { terms as english } from '../en/terms';

export const terms: typeof english = {
  title: 'Nutzungsbedingungen',
  tagline: 'Befunde offline erfassen. Die Bridge tippt den fertigen Bericht.',
  version: 'Version {{version}}',
  accept: 'Akzeptieren',
  clauses: {
    audience: {
      title: 'Nur für Fachpersonal',
      text: 'Die App richtet sich an Rettungsfachpersonal, Notärztinnen und Notärzte, die die enthaltenen Scores und Verfahren kennen. Sie ist nicht für Laien und nicht zur Selbstdiagnose bestimmt.',
    },
    purpose: {
      title: 'Kein Medizinprodukt',
      text: 'Die App ist eine Schreibhilfe. Sie stellt keine Diagnose und gibt keine Dosierung oder Therapieempfehlung. Die Rechner wenden veröffentlichte Tabellen auf deine Eingaben an und ersetzen nicht deine Beurteilung.',
    },
    scan: {
      title: 'Ein Scan ist nur eine Abschrift',
      text: 'Der Scan übernimmt, was auf Medikationsplan oder Packung codiert ist. Er prüft nicht, ob das richtig, aktuell oder vollständig ist. Vergleiche jede Zeile mit dem Original.',
    },
    responsibility: {
      title: 'Du verantwortest den Bericht',
      text: 'Bestätige nur Befunde, die du erhoben hast. Lies den Text vor dem Senden und noch einmal am Zielgerät. Die Vorgaben deines Rettungsdienstes zu Dokumentation und Schweigepflicht gelten weiter.',
    },
    patientData: {
      title: 'Patientendaten werden nie gespeichert',
      text: 'Ein Entwurf liegt nur im Arbeitsspeicher. Er wird unwiderruflich gelöscht, wenn seine Zeit abläuft, du ihn verwirfst oder die App beendet wird. Das Telefon verlässt er nur, wenn du ihn an die Bridge sendest.',
    },
    storedData: {
      title: 'Kein Konto, kein Tracking',
      text: 'Vorlagen, Bibliothek und Einstellungen liegen nur auf diesem Gerät. Geteilte Vorlagen sind Ende-zu-Ende verschlüsselt und werden nach dem ersten Abruf oder nach 24 Stunden vom Server gelöscht. Schreibe nie Patientendaten in eine Vorlage.',
    },
  },
};
