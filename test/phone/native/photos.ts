// The native side of expo-image-picker and expo-image-manipulator. Files live in the in-memory file
// system that expo-file-system ships for Jest.
import { beforeEach, jest } from '@jest/globals';
import { Platform } from 'react-native';
import { installExpoModule } from '../support/expo-modules.ts';

/** One grey pixel. */
const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

// React Native's Jest preset reports no API level, and the app offers the camera only from 29.
if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { value: 36 });

export const photoPicker = {};

beforeEach(() => {
  Object.assign(photoPicker, { isCameraAllowed: true, conversions: [] });
});

const pickImage = async () => ({ canceled: false, assets: [{ uri: 'file:///picked.heic' }] });

installExpoModule('ExponentImagePicker', {
  requestCameraPermissionsAsync: async () => ({ granted: photoPicker.isCameraAllowed }),
  launchImageLibraryAsync: pickImage,
  launchCameraAsync: () =>
    photoPicker.isCameraAllowed
      ? pickImage()
      : Promise.reject(new Error('Missing camera permission')),
});

function getConvertedFile() {
  const { File, Paths } = jest.requireActual('expo-file-system');
  return new File(Paths.cache, 'converted.jpg');
}

installExpoModule('ExpoImageManipulator', {
  manipulate: (_uri, loadOptions) => ({
    release: jest.fn(),
    renderAsync: async () => ({
      release: jest.fn(),
      async saveAsync(saveOptions) {
        photoPicker.conversions.push({ ...loadOptions, ...saveOptions });
        const file = getConvertedFile();
        await file.write(new Uint8Array(Buffer.from(JPEG_BASE64, 'base64')));
        return { uri: file.uri };
      },
    }),
  }),
});

/** The system may do this whenever the app is not running. */
export function evictCachedPhoto() {
  getConvertedFile().delete();
}
