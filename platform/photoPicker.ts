import * as ImagePicker from "expo-image-picker";

import type { PhotoPicker, PhotoPickerResult } from "@/types/adapters";
import { hasErrorCode } from "@/utils/errors";
import { DomainError } from "@domain/common/errors";

import { compressPhoto } from "./compressPhoto";

/** Works sequentially, since one decoded camera photo can take 200 MB. */
async function compressAssets(assets: ImagePicker.ImagePickerAsset[]) {
  const uris: string[] = [];
  let error: DomainError | undefined;
  for (const { uri, mimeType, fileName } of assets) {
    try {
      uris.push(await compressPhoto(uri, mimeType));
    } catch {
      const message = `We couldn't open ${fileName ?? "that photo"}. Try a JPEG or PNG photo.`;
      error ??= new DomainError("invalid-argument", message);
    }
  }
  if (error && uris.length === 0) throw error;
  return { uris, error };
}

async function convertResult(
  result: ImagePicker.ImagePickerResult,
  maxCount: number,
): Promise<PhotoPickerResult> {
  if (result.canceled) return { status: "cancelled" };
  // Android's fallback picker, on devices without the system one, ignores `selectionLimit`.
  return { status: "picked", ...(await compressAssets(result.assets.slice(0, maxCount))) };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: "denied" };
    try {
      return await convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }), 1);
    } catch (error) {
      // Android 9 and older ask for storage access as the camera opens.
      if (hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) return { status: "denied" };
      throw error;
    }
  },

  // The system picker runs in its own process and needs no permission.
  async pickFromLibrary(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return convertResult(result, maxCount);
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? (await compressAssets(result.assets ?? [])).uris : [];
  },
};
