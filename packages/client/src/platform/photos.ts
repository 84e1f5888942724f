export type PhotoSource = 'camera' | 'library';

/** From 0 to 1. The server encodes the photo again, so this is a little above its own setting. */
export const PICKED_PHOTO_QUALITY = 0.82;

export interface PhotoAdapter {
  sources: readonly [PhotoSource, ...PhotoSource[]];
  /**
   * Resolves with the temporary URI of an upright JPEG within `MAX_PHOTO_SIDE_PX`, or with null if
   * the user cancels. Rejects with a message for the user.
   */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
  unsentPhotos: UnsentPhotoStore;
  /** Deletes the downloaded photos that the app has cached. */
  clearCache: () => Promise<void>;
}

/** Holds the photos of queued changes, where neither a restart nor cache eviction removes them. */
export interface UnsentPhotoStore {
  savePhoto: (photoId: string, temporaryUri: string) => Promise<void>;
  /** Null when the device does not hold the photo. */
  readBytes: (photoId: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** A URI that an image view can show, or null when the device does not hold the photo. */
  findUri: (photoId: string) => Promise<string | null>;
  deletePhoto: (photoId: string) => Promise<void>;
}
