export const sharing = {
  share: {
    title: 'Share template',
    uploading: 'Encrypting and uploading\u00A0…',
    qrCode: 'QR code of the link',
    deletedIn: 'Deleted in {{hours}}\u00A0h\u00A0{{minutes}}\u00A0min',
    deletedOnDownload: 'or after the first download',
    spokenCode: 'Code to read aloud',
    copyCode: 'Copy code',
    codeCopied: 'Code copied',
    copyLink: 'Copy link',
    linkCopied: 'Link copied',
    privacy: 'End-to-end encrypted. For templates only, never for patient data.',
    anotherCode: 'Code for another person',
    shareLink: 'Share link',
    message: 'Template “{{name}}” for the Incident Report app. The link works once, within 24 hours:',
    systemFailure: 'That did not work. Try again, or read the code aloud.',
    exportFile: 'Export as file',
    expired: {
      title: 'This code has expired',
      message: 'The encrypted copy has been deleted. Your template is unchanged.',
      action: 'Share again',
    },
  },
  receive: {
    title: 'Receive template',
    field: 'Code or link',
    characterCount: '{{length}} of {{expectedLength}} characters',
    recognized: { spokenCode: 'Code recognised', link: 'Link recognised' },
    paste: { action: 'Paste', empty: 'Nothing to paste. Copy the link or the whole message first.' },
    scan: {
      title: 'Scan QR code',
      subtitle: 'From the other phone’s screen',
      hint: 'Aim at the QR code on the other phone.',
      unrecognized: 'This QR code is not a shared template.',
    },
    privacy: 'The template is decrypted only on this phone. You see it before you save it.',
    enterCode: 'Enter code',
    enterOtherCode: 'Enter another code',
    importFile: 'Import file',
    showDetails: 'Show details',
    prompt: {
      title: 'A template for you',
      message:
        'You can download it once. You see it before you save it, and nothing is replaced without asking.',
    },
    download: 'Download template',
    downloading: 'Downloading and decrypting\u00A0…',
    arrived: { title: 'Arrived intact', message: 'Save it now: the code works only once.' },
    contents: 'Contents',
    moreSections_one: 'and {{count}} more section',
    moreSections_other: 'and {{count}} more sections',
    save: 'Save template',
    discard: {
      title: 'Discard this template?',
      message: 'It is not saved yet, and a code works only once. You would need a new one.',
      confirm: 'Discard',
    },
  },
  inputProblems: {
    empty: 'Enter the code or paste the link.',
    codeTooShort: 'The code is incomplete: {{length}} of {{expectedLength}} characters.',
    codeTooLong: 'The code is too long: {{length}} characters instead of {{expectedLength}}.',
    codeMistyped: 'The code has a typo. Compare it group by group.',
    linkIncomplete: 'The link is incomplete. Copy all of it.',
    otherRelay: 'This link belongs to a different sharing service. Ask for the template as a file.',
    unrecognized: 'This is neither a code nor a link to a template.',
  },
  failures: {
    offline: {
      title: 'No internet; sharing unavailable',
      message: 'Everything else keeps working. The bridge’s Wi-Fi has no internet, so use another network.',
    },
    timeout: {
      title: 'No answer after 15 seconds',
      message: 'The connection is too slow at the moment. Your templates are unchanged.',
    },
    rateLimited: {
      title: 'Too many requests',
      message: 'Wait a minute, then try again. Nothing was lost.',
    },
    unavailable: {
      title: 'Sharing is unavailable right now',
      message: 'Your templates are unchanged. Try again in a few minutes.',
    },
    notFound: {
      title: 'Code expired or invalid',
      message: 'A code works once, within 24 hours. Ask for the template to be shared again.',
    },
    tooLarge: {
      title: 'Too large to share by code',
      message: 'The limit is {{maxKilobytes}} KB. You can pass this template on as a file.',
    },
    linkIncomplete: {
      title: 'The link is incomplete',
      message: 'Nothing was downloaded. Open the whole link, or enter the code.',
    },
    newerFormat: {
      title: 'This template needs a newer app',
      message: 'Update the app, then ask for the template to be shared again.',
    },
    templateMissing: {
      title: 'Template not found',
      message: 'It may have been deleted. Nothing was shared.',
    },
    damaged: {
      title: 'Damaged or tampered with',
      message:
        'The template does not match this code or link, so it was not opened. Ask for it to be shared again.',
    },
    invalidTemplate: {
      title: 'Not a valid template',
      message: 'Nothing was saved. Pass the details on to the person who shared it.',
    },
    noRelay: {
      title: 'Sharing by code is not set up',
      message: 'This version of the app has no sharing service. You can exchange templates as files.',
    },
  },
};
