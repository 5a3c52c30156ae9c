export const settings = {
  lifetime: {
    title: 'Draft lifetime',
    explanation: 'A draft is deleted this long after its last edit.',
    minutes: '{{count}} minutes',
    shorter: 'Shorter',
    longer: 'Longer',
    wouldExpire: 'Your draft has been idle for too long for this value. Edit or send it first.',
  },
  speed: {
    title: 'Typing speed',
    slow: 'Slow',
    normal: 'Normal',
    fast: 'Fast',
    explanation: 'Choose Slow for a remote desktop, or if characters go missing.',
  },
  about: 'About the app',
};
