import {
  PICKED_PHOTO_QUALITY,
  type PhotoAdapter,
  type PhotoSource,
  type UnsentPhotoStore,
} from '@turnout/client/platform/photos.ts';
import { MAX_PHOTO_SIDE_PX } from '@turnout/domain/photos/photo.ts';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

/** Below Android 10 the camera also needs access to all shared storage, which the app never asks for. */
const MIN_ANDROID_CAMERA_API_LEVEL = 29;

/** Resolved on each use, because iOS moves the document directory when the app is updated. */
function getUnsentFile(photoId: string): File {
  return new File(Paths.document, `unsent-photo-${photoId}.jpg`);
}

function findUnsentFile(photoId: string): Promise<File | null> {
  const file = getUnsentFile(photoId);
  return Promise.resolve(file.exists ? file : null);
}

const unsentPhotos: UnsentPhotoStore = {
  savePhoto: (photoId, temporaryUri) => new File(temporaryUri).copy(getUnsentFile(photoId)),
  readBytes: async (photoId) => (await findUnsentFile(photoId))?.bytes() ?? null,
  findUri: async (photoId) => (await findUnsentFile(photoId))?.uri ?? null,
  deletePhoto: async (photoId) => (await findUnsentFile(photoId))?.delete(),
};

const canUseCamera = Platform.OS !== 'android' || Platform.Version >= MIN_ANDROID_CAMERA_API_LEVEL;

export const photos: PhotoAdapter = {
  sources: canUseCamera ? ['camera', 'library'] : ['library'],
  async pickPhoto(source) {
    const asset = (await launchPicker(source)).assets?.[0];
    if (!asset) return null;
    return shrinkToJpeg(asset.uri).catch((cause: unknown) => {
      throw new Error("That photo couldn't be opened. Choose another one.", { cause });
    });
  },
  unsentPhotos,
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

/** The system's library picker needs no permission. */
async function launchPicker(source: PhotoSource): Promise<ImagePickerResult> {
  if (source === 'library') return launchImageLibraryAsync({ mediaTypes: 'images' });
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Error("Allow Turnout to use the camera in your phone's settings.");
  return launchCameraAsync({ mediaTypes: 'images' });
}

/** Encoding again also converts HEIC and drops the GPS tags, which the picker keeps. */
async function shrinkToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: PICKED_PHOTO_QUALITY })
    .finally(() => image.release());
  return result.uri;
}
