const POLL_INTERVAL_MS = 100;
const OS_NAMES = { windows: 'Windows', macos: 'macOS', linux: 'Linux' };
const BADGES = {
  idle: { label: 'Ready', tone: 'success' },
  typing: { label: 'Typing', tone: 'accent' },
  updating: { label: 'Installing firmware', tone: 'accent' },
  restarting: { label: 'Restarting', tone: 'accent' },
  unplugged: { label: 'USB unplugged', tone: 'warning' },
  stopped: { label: 'Dev server stopped', tone: 'warning' },
};

const textView = document.getElementById('text');
const usbSwitch = document.getElementById('usb');
const capsLockSwitch = document.getElementById('caps-lock');

/** Leaves unchanged text alone, which keeps the user's selection. */
function setText(elementId, text) {
  const element = document.getElementById(elementId);
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

function showBadge({ label, tone }) {
  setText('state', label);
  document.getElementById('state').dataset.tone = tone;
}

function selectBadge(status, isRestarting) {
  if (isRestarting) {
    return BADGES.restarting;
  }
  return status.usbConnected ? BADGES[status.state] : BADGES.unplugged;
}

function formatRequest({ method, path, body }) {
  return `${method} ${path} ${JSON.stringify(body) ?? ''}`;
}

function renderState({ status, isRestarting, isCapsLockOn, os, text, requests }) {
  if (textView.textContent !== text) {
    textView.textContent = text;
    textView.scrollTop = textView.scrollHeight;
  }
  showBadge(selectBadge(status, isRestarting));
  setText('layout', `${OS_NAMES[os]} · German layout`);
  setText('character-count', `Characters: ${text.length.toLocaleString('en')}`);
  setText('bridge-name', status.bridgeName);
  setText('firmware-version', `Installed: ${status.fw}`);
  setText('requests', requests.toReversed().map(formatRequest).join('\n\n'));
  usbSwitch.checked = status.usbConnected;
  capsLockSwitch.checked = isCapsLockOn;
}

let changeCount = 0;
let latestChange = Promise.resolve();

function changeTarget(requestOptions) {
  changeCount += 1;
  latestChange = fetch('/dev/target', requestOptions).catch(() => showBadge(BADGES.stopped));
}

function patchTarget(changes) {
  changeTarget({
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(changes),
  });
}

async function pollState() {
  const initialChangeCount = changeCount;
  try {
    await latestChange;
    const state = await (await fetch('/dev/state')).json();
    // State from before a change would flip its switch back.
    if (changeCount === initialChangeCount) {
      renderState(state);
    }
  } catch {
    showBadge(BADGES.stopped);
  }
  setTimeout(pollState, POLL_INTERVAL_MS);
}

usbSwitch.addEventListener('change', () => patchTarget({ isPluggedIn: usbSwitch.checked }));
capsLockSwitch.addEventListener('change', () => patchTarget({ isCapsLockOn: capsLockSwitch.checked }));
document.getElementById('clear').addEventListener('click', () => changeTarget({ method: 'DELETE' }));
pollState();
