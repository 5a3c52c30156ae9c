export const medicationLabels = {};
