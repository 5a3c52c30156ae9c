export const CHEST_PAIN_REPORT = `Ereignis
Einsatzort: Wohnung
Notfallgeschehen: Retrosternaler Druck seit dem Treppensteigen, Übelkeit
Symptombeginn: 07:15

x - Kritische Blutung
Keine kritische äußere Blutung

A - Atemweg
Atemwege frei

B - Atmung
Eupnoe
Vesikuläratmen beidseits
Keine Zyanose

C - Kreislauf
Radialispuls kräftig und rhythmisch
Rekapillarisierung bis 2 s
Haut: blass, kaltschweißig
EKG: Sinusrhythmus
EKG-Befund: ST-Hebung in II, III, aVF

D - Neurologie
Wach und orientiert
Pupillen isokor und lichtreagibel

E - Erweiterte Untersuchung
Keine sichtbaren Verletzungen
Abdomen weich, kein Druckschmerz
Keine Ödeme

Vitalwerte
Atemfrequenz: 18 /min
SpO2: 95 %
RR systolisch: 150 mmHg
RR diastolisch: 90 mmHg
Puls: 96 /min
Temperatur: 36,8 °C
Blutzucker: 132 mg/dl
Schmerz (NRS): 7
NEWS2: 2 (niedrig)

SAMPLER
Allergien: Penicillin
Vorerkrankungen: Hypertonie, KHK

OPQRST
Beginn: plötzlich
Qualität: drückend
Ort und Ausstrahlung: retrosternal, in den linken Arm

Vormedikation
Laut Medikationsplan:
Dauermedikation:
- Ramipril 5 mg: 1-0-0-0 Stück
- Apixaban 5 mg: abgesetzt, zuvor 1-0-1-0 Stück [Hinweis auf dem Plan]
- PZN 01234562: 0-0-1/2-0 Stück
Wöchentliche Anwendung:
- Methotrexat 10 mg: wöchentlich, montags, 1-0-0-0 Stück
Bedarfsmedikation:
- Salbutamol Dosieraerosol: max. 4 (Einheit: Hub)
Allergiehinweise: 1 Freitextzeile nicht übernommen, siehe Plan.

Maßnahmen
Durchgeführt: Monitoring, 12-Kanal-EKG, i.v.-Zugang
Verabreichte Medikamente: 07:52 ASS 250 mg i.v.

Verlauf
Zustand: unverändert
Transport: mit Notarzt, mit Voranmeldung

Übergabe
Zielklinik: Klinikum Süd
Übergabeort: Herzkatheterlabor
Übergabezeit: 08:24`;

export const REFUSAL_REPORT = `Transportverweigerung

Situation
Einsatzanlass: Schwindel nach dem Aufstehen, jetzt beschwerdefrei
Abgelehnt: Transport
Genannter Grund: "Ich gehe morgen zum Hausarzt."

Vitalwerte
Atemfrequenz: 14 /min
SpO2: 98 %
RR systolisch: 125 mmHg
RR diastolisch: 80 mmHg
Puls: 72 /min
Temperatur: 36,6 °C
Blutzucker: 104 mg/dl
Schmerz (NRS): 0

Einwilligungsfähigkeit
Person ist volljährig
Zu Person, Ort, Zeit und Situation orientiert
Kein Anhalt für Alkohol- oder Drogeneinfluss
Gibt Situation und Risiken in eigenen Worten wieder
Kein Anhalt für Suizidalität oder Fremdgefährdung
Einwilligungsfähig: ja

Aufklärung
Aufgeklärt über: angeratenen Transport, mögliche Folgen bis zum Tod
Genannte Risiken: Sturz, Herzrhythmusstörung
Empfohlen: bei Verschlechterung Notruf 112, Vorstellung beim Hausarzt
Keine offenen Fragen
Ärztliche Beteiligung: Telenotarzt

Zeugen und Verbleib
Zeugen: Tochter
Verweigerungserklärung unterschrieben
Verbleib: bei Angehörigen
Einsatzort verlassen: 19:42`;

export const STATION_REPORT = `Zustand
Wach und orientiert
Haut: Rötung am Steiß

Transport
Arztbrief mitgegeben
Lagerung: liegend
Sauerstoff: 1,5 l/min`;
