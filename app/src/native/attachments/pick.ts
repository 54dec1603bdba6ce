import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedFile, PickSource } from '../../lib/picked-file';
import { pickedSize } from './temporary';

const UNKNOWN_TYPE = 'application/octet-stream';

/** Left to its defaults, iOS hands over HEIC and HEVC, which many customers can't open. */
const widelyReadable: ImagePickerOptions = {
  quality: 0.8,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  videoExportPreset: VideoExportPreset.H264_1280x720,
};

function mediaOf({ assets }: ImagePickerResult): PickedFile | null {
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, width, height } = asset;
  return {
    kind: asset.type === 'video' ? 'video' : 'image',
    uri,
    fileName: asset.fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: asset.mimeType ?? UNKNOWN_TYPE,
    sizeBytes: pickedSize(asset),
    width,
    height,
  };
}

async function pickDocument(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType } = asset;
  return { kind: 'file', uri, fileName: name, mime: mimeType || UNKNOWN_TYPE, sizeBytes: pickedSize(asset) };
}

/** Null if nothing was chosen. The system's gallery and file pickers need no permission. */
export async function pickAttachment(source: PickSource): Promise<PickedFile | 'camera_refused' | null> {
  if (source === 'file') return pickDocument();
  if (source === 'gallery') {
    return mediaOf(await launchImageLibraryAsync({ ...widelyReadable, mediaTypes: ['images', 'videos'] }));
  }
  if (!(await requestCameraPermissionsAsync()).granted) return 'camera_refused';
  // Android's camera opens for photos or for videos, never both.
  const mediaTypes = source === 'photo' ? 'images' : 'videos';
  // At its default, the highest, an iPhone fills the limit for videos within seconds. Android has no such option.
  const videoQuality = UIImagePickerControllerQualityType.VGA640x480;
  return mediaOf(await launchCameraAsync({ ...widelyReadable, mediaTypes, videoQuality }));
}
