// Every `sourcePaths` entry is relative to the project and uses forward slashes.

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|__tests__|e2e|bench|scripts)\/|\.(test|spec)\.[jt]sx?$/;

export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(sourcePath =>
    DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
  );
}

/** Returns the names of the libraries that have a source in the bundle. */
export function findBundledLibraries(
  sourcePaths: string[],
  directoryByLibrary: Record<string, string>,
): string[] {
  return Object.keys(directoryByLibrary).filter(name =>
    sourcePaths.some(sourcePath =>
      sourcePath.startsWith(`${directoryByLibrary[name]}/`),
    ),
  );
}
