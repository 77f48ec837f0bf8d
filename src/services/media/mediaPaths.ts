import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

const VIDEOS_DIRECTORY_NAME = 'videos';
const INCOMING_DIRECTORY_NAME = 'incoming';
/** The output directories of expo-image-picker and expo-image-manipulator, which never empty them. */
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export function getTemporaryDirectories(): Directory[] {
  return [VIDEOS_DIRECTORY_NAME, INCOMING_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].map(
    (name) => new Directory(Paths.cache, name),
  );
}

export function getVideoDirectory(userId: string): Directory {
  return new Directory(Paths.cache, VIDEOS_DIRECTORY_NAME, userId);
}

/** Holds one subdirectory per measurement id. */
export function getImageDirectory(userId: string): Directory {
  // An iCloud backup includes the document directory. Android's backup is disabled in app.config.ts.
  const root = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  return new Directory(root, 'measurements', userId);
}

/** Returns an unused path in a temporary directory. `extension` includes its dot. */
export function createIncomingFile(extension: string): File {
  const directory = new Directory(Paths.cache, INCOMING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, createUuid() + extension);
}
