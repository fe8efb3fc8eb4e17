import { Directory, File, Paths } from 'expo-file-system';

/** Reserved in file names on common file systems, or invalid in Android's file URIs. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#^[\]\n\r\t]/g;

/**
 * Deletes the previous export and returns an unwritten cache file named after `fileName`. An export
 * cannot be deleted sooner: Android apps read it after the share sheet or print call resolves.
 */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'export');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
}
