import { routes, type StoredFile } from '@agenda/contract';
import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { t } from 'i18next';

import { formPart, removeLocalFile } from './device/localFiles';
import { call, Failure, TRANSFER_TIMEOUT_MS } from './http';

const MAX_SIDE = 1600;

export type PhotoOrigin = 'camera' | 'gallery';

async function pick(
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
async function shrinkToJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  try {
    const image = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_SIDE) {
      image.resize(width > height ? { width: MAX_SIDE } : { height: MAX_SIDE });
    }
    const rendered = await image.renderAsync();
    return (
      await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
    ).uri;
  } catch {
    throw new Failure(415, t('photo.unreadable'));
  } finally {
    removeLocalFile(uri);
  }
}

/** Resolves to undefined if the person picks nothing. */
export async function pickAndUpload(
  origin: PhotoOrigin
): Promise<StoredFile | undefined> {
  const picked = await pick(origin);
  if (!picked) {
    return undefined;
  }
  const uri = await shrinkToJpeg(picked);
  try {
    const data = new FormData();
    data.append('file', await formPart(uri));
    const headers = { 'Content-Type': 'multipart/form-data' };
    return await call(routes.files.upload, {
      config: { data, headers, timeout: TRANSFER_TIMEOUT_MS },
    });
  } finally {
    removeLocalFile(uri);
  }
}

/** As a data URI, so that no image loader caches a private photo on disk. */
export async function downloadPhoto(id: string): Promise<string> {
  const data = await call(routes.files.download, {
    params: { id },
    config: { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS },
  });
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(data))}`;
}
