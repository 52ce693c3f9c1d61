import type { PhotoPicker } from '@/device/external-apps';

export const GREY_SQUARE_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export class FakePhotoPicker implements PhotoPicker {
  pickPhoto = jest.fn().mockResolvedValue({ status: 'picked', jpegBase64: GREY_SQUARE_JPEG_BASE64 });
}
