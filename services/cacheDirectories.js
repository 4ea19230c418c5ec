// The cache directories that can hold a copy of a picked or exported file.
import { Directory, Paths } from 'expo-file-system';

// The first two names are fixed by expo-document-picker and expo-image-picker.
export const documentCacheDirectory = new Directory(Paths.cache, 'DocumentPicker');
export const photoCacheDirectory = new Directory(Paths.cache, 'ImagePicker');
export const exportCacheDirectory = new Directory(Paths.cache, 'Exports');
