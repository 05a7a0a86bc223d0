import functionsLockfile from '@/functions/package-lock.json';
import functionsPackage from '@/functions/package.json';
import rootLockfile from '@/package-lock.json';

type LockedPackages = Record<string, { name?: string; version?: string; integrity?: string; resolved?: string }>;

const rootPackages: LockedPackages = rootLockfile.packages;
const functionsPackages: LockedPackages = functionsLockfile.packages;

/** Identifies each package by name, version and checksum, at whatever depth of `node_modules` it is installed. */
function listReleases(packages: LockedPackages): string[] {
  return Object.entries(packages)
    .filter(([installPath]) => installPath !== '')
    .map(([installPath, { version, integrity }]) => {
      return `${installPath.split('node_modules/').at(-1)}@${version} ${integrity}`;
    });
}

describe('the packages that a deploy installs (refresh with "npm run lock:functions")', () => {
  test.each(Object.entries(functionsPackage.dependencies))('pins %s to the root version', (name, version) => {
    expect(version).toBe(rootPackages[`node_modules/${name}`]?.version);
  });

  test('locks the dependencies of functions/package.json', () => {
    expect(functionsLockfile.packages[''].dependencies).toEqual(functionsPackage.dependencies);
  });

  test('locks only releases that the root lockfile holds', () => {
    const rootReleases = new Set(listReleases(rootPackages));

    expect(listReleases(functionsPackages).filter((release) => !rootReleases.has(release))).toEqual([]);
  });

  test('names no registry', () => {
    expect(Object.values(functionsPackages).flatMap(({ resolved }) => resolved ?? [])).toEqual([]);
  });
});
