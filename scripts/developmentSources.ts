import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'test'];

/** Returns the entries of a source map's `sources` that a release bundle must not contain. */
export function findDevelopmentSources(sources: string[], projectRoot: string): string[] {
  return sources.filter(source => {
    const relativePath = path.relative(projectRoot, path.resolve(projectRoot, source));
    return DEVELOPMENT_DIRECTORIES.some(directory => relativePath.startsWith(directory + path.sep));
  });
}
