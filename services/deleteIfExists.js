// expo-file-system's delete throws for a missing file or directory.
export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}
