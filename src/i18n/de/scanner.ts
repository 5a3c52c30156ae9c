import type { scanner as english } from '../en/scanner';

export const scanner: typeof english = {
  camera: {
    torch: 'Licht',
    zoom: 'Zoom',
    allow: 'Kamera erlauben',
    noPermission: {
      title: 'Kein Zugriff auf die Kamera',
      message: 'Die App braucht die Kamera, um Codes zu lesen. Sie speichert nie ein Bild.',
    },
    failure: {
      title: 'Die Kamera startet nicht',
      message: 'Vielleicht nutzt sie gerade eine andere App. Schließe diese und versuche es erneut.',
    },
  },
};
