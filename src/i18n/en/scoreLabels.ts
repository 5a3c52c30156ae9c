export const scoreLabels = {};
