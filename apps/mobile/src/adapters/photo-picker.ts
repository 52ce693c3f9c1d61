import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '@/device/external-apps';

const PHOTO_WIDTH_PX = 640;
const JPEG_QUALITY = 0.8;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: ImagePicker.CameraType.front,
};

async function encodeResizedJpeg(uri: string): Promise<string> {
  const image = await ImageManipulator.manipulate(uri).resize({ width: PHOTO_WIDTH_PX }).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  if (!base64) throw new Error('saveAsync returned no base64 data although base64 was true');
  return base64;
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's photo library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'permission_denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', jpegBase64: await encodeResizedJpeg(asset.uri) };
  },
};
