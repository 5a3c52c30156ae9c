/** The project files that may be part of the phone app. */
const PRODUCTION_SOURCE_PATTERN = /^(index\.tsx$|src\/|protocol\/|assets\/)/;
const TEST_SOURCE_PATTERN = /\.test\.tsx?$/;
/** Metro generates these modules; they have no file. */
const VIRTUAL_SOURCE_PATTERN = /^(__prelude__$|\0|require-)/;

/** Browser-only packages of the preview, and the servers' packages. */
const FORBIDDEN_PACKAGES = [
  'react-dom',
  'react-native-web',
  'sql.js',
  'idb-keyval',
  'fastify',
  'pg',
  'nodemailer',
];

function isForbiddenSource(source: string): boolean {
  if (source.includes('node_modules/')) {
    return FORBIDDEN_PACKAGES.some((packageName) => source.includes(`node_modules/${packageName}/`));
  }
  const isProductionSource = PRODUCTION_SOURCE_PATTERN.test(source) && !TEST_SOURCE_PATTERN.test(source);
  return !isProductionSource && !VIRTUAL_SOURCE_PATTERN.test(source);
}

/** Checks the `sources` of a bundle's source map. Returns one message for each problem. */
export function findBundleProblems(sources: readonly string[]): string[] {
  const relativeSources = sources.map((source) => source.replace(/^\//, ''));
  const problems = relativeSources.filter(isForbiddenSource).map((source) => `contains ${source}`);
  return relativeSources.includes('index.tsx') ? problems : [...problems, 'does not contain index.tsx'];
}
