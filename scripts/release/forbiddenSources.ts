import { relative, resolve, sep } from 'node:path';

const FORBIDDEN_PATHS = [
  /^(dev|test|e2e|bench)\//,
  /^src\/.*\.test\.tsx?$/,
  /(^|\/)node_modules\/(sql\.js|react-native-web|react-dom)\//,
];

/** `sources` is the list of a bundle's source map. Returns paths relative to `projectDirectory`. */
export function findForbiddenSources(sources: string[], projectDirectory: string): string[] {
  return sources
    .map((source) => relative(projectDirectory, resolve(projectDirectory, source)).split(sep).join('/'))
    .filter((path) => FORBIDDEN_PATHS.some((pattern) => pattern.test(path)));
}
