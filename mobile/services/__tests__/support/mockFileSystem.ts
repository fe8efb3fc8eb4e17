import { Directory, Paths } from 'expo-file-system';

/** Returns the sorted paths, relative to `rootDirectory`, of the files at any depth below it. */
export function listFilePaths(rootDirectory: Directory): string[] {
  return rootDirectory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listFilePaths(entry).map((filePath) => `${entry.name}/${filePath}`)
        : [entry.name],
    )
    .sort();
}

/** Empties the in-memory file system that jest-expo provides. */
export function clearFileSystem(): void {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}
