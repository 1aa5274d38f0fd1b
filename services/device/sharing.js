import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { resolveFile } from './files';

const COPY_CHUNK_BYTE_COUNT = 8 * 1024 * 1024;

// The receiving app displays the name of the file on disk.
const copyToCache = async (file, fileName) => {
  // File leaves square brackets in a path segment unencoded, and Android rejects such a URI.
  const copy = new File(Paths.cache.uri + encodeURIComponent(fileName));
  await file.copy(copy, { overwrite: true });
  return copy;
};

const shareFile = async (path, { mimeType, title, fileName }) => {
  const file = fileName ? await copyToCache(resolveFile(path), fileName) : resolveFile(path);
  await shareAsync(file.uri, { mimeType, dialogTitle: title });
};

// A report can exceed the Java heap, and File.copy cannot keep an existing file of the same name.
const copyInChunks = (source, destination) => {
  const handle = source.open(FileMode.ReadOnly);
  try {
    while (handle.offset < handle.size) {
      destination.write(handle.readBytes(COPY_CHUNK_BYTE_COUNT), { append: true });
    }
  } finally {
    handle.close();
  }
};

const saveToSelectedDirectory = async (path, { mimeType, fileName }) => {
  try {
    const directory = await Directory.pickDirectoryAsync();
    copyInChunks(resolveFile(path), directory.createFile(fileName, mimeType));
    return true;
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return false;
    throw error;
  }
};

// On iOS, "Save to Files" is an action of the share sheet, which does not report its outcome.
const saveThroughShareSheet = async (path, options) => {
  await shareFile(path, options);
  return false;
};

export const sharing = {
  /** Opens the share sheet. The optional `fileName` replaces the name in `path`. */
  shareFile,
  /** Lets the user store a copy outside the app. Resolves to true if the copy is confirmed. */
  saveFile: Platform.select({ ios: saveThroughShareSheet, android: saveToSelectedDirectory }),
};
