const PACKAGE_PATH_PATTERN = /^\/(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//;

/** Maps the name of each package in a source map's `sources` to its directory in the project. */
export function listBundledPackages(sources: string[]): Map<string, string> {
  const matches = sources
    .map((source) => PACKAGE_PATH_PATTERN.exec(source))
    .filter((match) => match !== null);
  return new Map(matches.map(([, directory, name]) => [name, directory]));
}
