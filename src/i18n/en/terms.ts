export const terms = {
  title: 'Terms of use',
  tagline: 'Record findings offline. The bridge types the finished report.',
  version: 'Version {{version}}',
  accept: 'Accept',
  clauses: {
    audience: {
      title: 'For emergency professionals only',
      text: 'This app is for paramedics, emergency physicians and other trained emergency staff who know the scores and procedures in it. It is not for laypersons or for self-diagnosis.',
    },
    purpose: {
      title: 'Not a medical device',
      text: 'The app is a writing aid. It gives no diagnosis, dosage or treatment advice. Its calculators apply published tables to the values that you enter and do not replace your judgement.',
    },
    scan: {
      title: 'A scan is only a transcription',
      text: 'Scanning copies what a medication plan or package has encoded. It does not check whether that is correct, current or complete. Compare each line with the original.',
    },
    responsibility: {
      title: 'The report is yours',
      text: 'Confirm only findings that you have examined. Read the text before you send it, and again on the target device. Your service’s rules on documentation and confidentiality continue to apply.',
    },
    patientData: {
      title: 'Patient data is never saved',
      text: 'A draft exists only in the phone’s working memory. It is deleted when its time runs out, when you discard it or when the app is closed, and it cannot be recovered. It leaves the phone only when you send it to the bridge.',
    },
    storedData: {
      title: 'No account, no tracking',
      text: 'Templates, the medication library and settings are stored on this device only. Templates that you share are end-to-end encrypted and deleted from the server after the first download or 24 hours. Never put patient data into a template.',
    },
  },
};
