// A browser has no photo library, and expo-image-picker there rejects a file by its declared type.
export { pickPhotoDocuments as pickLibraryPhotos } from "./pickDocuments";
