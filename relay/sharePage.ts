import { createHash } from 'node:crypto';
import { SHARE_FRAGMENT_PATTERN } from '../protocol/shareApi';

const GERMAN_TEXT = {
  language: 'de',
  appName: 'Einsatzbericht',
  title: 'Eine Vorlage für dich',
  message: 'Du kannst sie einmal abrufen, bis zu 24 Stunden nach dem Teilen.',
  openApp: 'In der App öffnen',
  help: 'Die App öffnet sich nicht? Kopiere den Link und füge ihn in der App unter Vorlagen → Empfangen ein.',
  incompleteTitle: 'Der Link ist unvollständig',
  incompleteMessage: 'Öffne den ganzen Link aus der Nachricht, oder lass ihn dir noch einmal schicken.',
  privacy: 'Ende-zu-Ende verschlüsselt. Diese Seite ruft nichts ab.',
  otherLanguage: '<span lang="en">English</span>',
};

const ENGLISH_TEXT: typeof GERMAN_TEXT = {
  language: 'en',
  appName: 'Incident Report',
  title: 'A template for you',
  message: 'You can download it once, up to 24 hours after it was shared.',
  openApp: 'Open in the app',
  help: 'The app does not open? Copy the link and paste it in the app under Templates → Receive.',
  incompleteTitle: 'The link is incomplete',
  incompleteMessage: 'Open the whole link from the message, or ask for it again.',
  privacy: 'End-to-end encrypted. This page downloads nothing.',
  otherLanguage: '<span lang="de">Deutsch</span>',
};

/** The colours are those of src/ui/theme.ts. */
const STYLE = `
:root { color-scheme: light dark; --page: #F3F2EE; --card: #FFFFFF; --text: #12202B; --secondary: #44525D;
  --accent: #0B4A66; --accent-subtle: #E0EDF3; --on-accent: #FFFFFF }
@media (prefers-color-scheme: dark) {
  :root { --page: #0D1419; --card: #18222A; --text: #E8EDF0; --secondary: #A9B6BF;
    --accent: #8CCBE8; --accent-subtle: #14313F; --on-accent: #0D1419 }
}
* { box-sizing: border-box; margin: 0 }
[hidden] { display: none !important }
body { display: grid; place-items: center; min-height: 100dvh; padding: 16px; background: var(--page);
  color: var(--secondary); font: 1.0625rem/1.4 system-ui, sans-serif; text-align: center }
main { width: 100%; max-width: 420px }
main, section, .card, .state { display: grid; gap: 16px }
.card { padding: 32px 24px 24px; border-radius: 24px; background: var(--card) }
svg { justify-self: center; width: 72px; height: 72px; padding: 18px; border-radius: 20px; fill: none;
  background: var(--accent-subtle); stroke: var(--accent); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
h1 { color: var(--text); font-size: 1.5rem; font-weight: 600; line-height: 1.25 }
small { font-size: 0.875rem; text-wrap: balance }
strong { color: var(--accent); font-weight: 600 }
a, button { border: 0; border-radius: 14px; font: inherit; font-weight: 600; cursor: pointer }
a { margin-top: 8px; padding: 16px; background: var(--accent); color: var(--on-accent); text-decoration: none }
a:not([href]) { display: none }
button { justify-self: center; min-height: 48px; padding: 0 16px; background: none; color: var(--accent) }
a:active, button:active { opacity: 0.6 }
`;

function renderScript(appShareUrl: string): string {
  return `
function showLanguage(language) {
  document.documentElement.lang = language;
  for (const section of document.querySelectorAll('section')) section.hidden = section.lang !== language;
}
function showLinkState() {
  const isComplete = /^#${SHARE_FRAGMENT_PATTERN}$/.test(location.hash);
  for (const link of document.querySelectorAll('a')) link.href = ${JSON.stringify(appShareUrl)} + location.hash;
  for (const state of document.querySelectorAll('.complete')) state.hidden = !isComplete;
  for (const state of document.querySelectorAll('.incomplete')) state.hidden = isComplete;
}
for (const button of document.querySelectorAll('button')) {
  button.hidden = false;
  button.onclick = () => showLanguage(document.documentElement.lang === 'de' ? 'en' : 'de');
}
addEventListener('hashchange', showLinkState);
showLinkState();
showLanguage(navigator.language.startsWith('de') ? 'de' : 'en');
`;
}

function renderSection(text: typeof GERMAN_TEXT): string {
  return `<section lang="${text.language}">
  <div class="card">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 2h9l5 5v15H5zM14 2v5h5M9 13h6M9 17h6"/></svg>
    <strong>${text.appName}</strong>
    <div class="state complete">
      <h1>${text.title}</h1>
      <p>${text.message}</p>
      <a>${text.openApp}</a>
      <small>${text.help}</small>
    </div>
    <div class="state incomplete" hidden>
      <h1>${text.incompleteTitle}</h1>
      <p>${text.incompleteMessage}</p>
    </div>
  </div>
  <small>${text.privacy}</small>
  <button type="button" hidden>${text.otherLanguage}</button>
</section>`;
}

function createHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

/** Renders the page behind every share link. Its policy forbids all requests, so the key stays in the browser. */
export function renderSharePage(appShareUrl: string): { html: string; contentSecurityPolicy: string } {
  const script = renderScript(appShareUrl);
  const html = `<!doctype html>
<html lang="de">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Geteilte Vorlage · Shared template</title>
<style>${STYLE}</style>
</head>
<body>
<main>${renderSection(GERMAN_TEXT)}${renderSection(ENGLISH_TEXT)}</main>
<script>${script}</script>
</body>
</html>`;
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${createHashSource(script)}`,
    `style-src ${createHashSource(STYLE)}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
  return { html, contentSecurityPolicy };
}
