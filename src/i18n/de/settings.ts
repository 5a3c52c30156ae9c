import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  lifetime: {
    title: 'Lebensdauer des Entwurfs',
    explanation: 'So lange nach der letzten Änderung wird ein Entwurf gelöscht.',
    minutes: '{{count}} Minuten',
    shorter: 'Kürzer',
    longer: 'Länger',
    wouldExpire: 'Für diesen Wert ruht dein Entwurf schon zu lange. Bearbeite oder sende ihn zuerst.',
  },
  speed: {
    title: 'Tippgeschwindigkeit',
    slow: 'Langsam',
    normal: 'Normal',
    fast: 'Schnell',
    explanation: 'Wähle „Langsam“ bei einem Remote-Desktop oder wenn Zeichen fehlen.',
  },
  about: 'Über die App',
};
