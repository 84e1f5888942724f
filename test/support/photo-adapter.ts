/** Keeps unsent photos in memory. A picked photo is a `data:` URI. */
export function createPhotoAdapter() {
  const urisByPhotoId = new Map();
  return {
    urisByPhotoId,
    unsentPhotos: {
      savePhoto: async (photoId, uri) => void urisByPhotoId.set(photoId, uri),
      findUri: async (photoId) => urisByPhotoId.get(photoId) ?? null,
      readBytes: async (photoId) => {
        const uri = urisByPhotoId.get(photoId);
        return uri ? (await fetch(uri)).bytes() : null;
      },
      deletePhoto: async (photoId) => void urisByPhotoId.delete(photoId),
    },
    clearCache: () => Promise.resolve(),
  };
}
