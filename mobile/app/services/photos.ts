import { routes, type StoredFile } from '@agenda/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { t } from 'i18next';

import { formPart, removeLocalFile } from './device/localFiles';
import { call, Failure, TRANSFER_TIMEOUT_MS } from './http';

const MAX_SIDE = 1600;
/** Within the upload limit even if it does not compress. */
const MAX_PNG_PIXELS = 1_250_000;

export type PhotoOrigin = 'camera' | 'gallery';

/** Resolves to undefined if the person picks nothing. */
export async function pickPhoto(
  origin: PhotoOrigin
): Promise<ImagePicker.ImagePickerAsset | undefined> {
  if (origin === 'gallery') {
    return (await ImagePicker.launchImageLibraryAsync()).assets?.[0];
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Failure(403, t('photo.cameraDenied'));
  }
  return (await ImagePicker.launchCameraAsync()).assets?.[0];
}

/** A phone's photos may be HEIC, and far larger than the upload limit. */
async function shrink(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  format: SaveFormat
): Promise<string> {
  const scale = Math.min(
    MAX_SIDE / Math.max(width, height),
    format === SaveFormat.PNG ? Math.sqrt(MAX_PNG_PIXELS / (width * height)) : 1
  );
  try {
    const image = ImageManipulator.manipulate(uri);
    if (scale < 1) {
      image.resize({ width: Math.ceil(width * scale) });
    }
    const rendered = await image.renderAsync();
    return (await rendered.saveAsync({ format, compress: 0.85 })).uri;
  } catch {
    throw new Failure(415, t('photo.unreadable'));
  } finally {
    removeLocalFile(uri);
  }
}

export async function uploadPhoto(
  picked: ImagePicker.ImagePickerAsset
): Promise<StoredFile> {
  // A JPEG made here would be black where this is transparent. The server's is white.
  const format = /png|gif|webp/.test(picked.mimeType ?? '')
    ? SaveFormat.PNG
    : SaveFormat.JPEG;
  const uri = await shrink(picked, format);
  try {
    const data = new FormData();
    data.append('file', await formPart(uri, format));
    const headers = { 'Content-Type': 'multipart/form-data' };
    return await call(routes.files.upload, {
      config: { data, headers, timeout: TRANSFER_TIMEOUT_MS },
    });
  } finally {
    removeLocalFile(uri);
  }
}

export const downloadPhoto = async (id: string): Promise<Uint8Array> =>
  new Uint8Array(
    await call(routes.files.download, {
      params: { id },
      config: { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS },
    })
  );
