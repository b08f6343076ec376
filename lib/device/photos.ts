import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { trackSystemUi } from './appState';
import { readFromDevice, readWithPermission } from './permissions';
import type { DeviceServices, PickedFile } from './types';

const FILE_NAME = 'photo.jpg';
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

async function pickAndResize(
  launchPicker: typeof ImagePicker.launchCameraAsync,
  maxWidth: number,
): Promise<PickedFile | null> {
  const asset = (await trackSystemUi(launchPicker(PICKER_OPTIONS))).assets?.[0];
  if (!asset) return null;
  // The picker reports a width of 0 when the system does not know it.
  const width = Math.min(asset.width || maxWidth, maxWidth);
  const image = await ImageManipulator.manipulate(asset.uri).resize({ width }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return { uri, name: FILE_NAME, formPart: { uri, name: FILE_NAME, type: 'image/jpeg' } };
}

export const photosService: DeviceServices['photos'] = {
  pickPhoto(source, maxWidth) {
    // The system's gallery picker runs outside the app and needs no permission.
    if (source === 'gallery') {
      return readFromDevice(() => pickAndResize(ImagePicker.launchImageLibraryAsync, maxWidth));
    }
    return readWithPermission(ImagePicker.requestCameraPermissionsAsync, () =>
      pickAndResize(ImagePicker.launchCameraAsync, maxWidth),
    );
  },
};
