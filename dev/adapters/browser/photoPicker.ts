import type { PhotoPicker } from "@/types/adapters";
import { DomainError } from "@domain/common/errors";
import { photoPicker as platformPhotoPicker } from "@platform/photoPicker";

/** A file dialog, unlike a phone's picker, can return a file that the browser cannot decode. */
function throwUnsupportedFileError(): never {
  throw new DomainError(
    "invalid-argument",
    "This browser can't open that file. Choose a JPEG, PNG or WebP photo. HEIC works on phones.",
  );
}

export const photoPicker: PhotoPicker = {
  ...platformPhotoPicker,
  takePhoto: () => platformPhotoPicker.takePhoto().catch(throwUnsupportedFileError),
  pickFromLibrary: (maxCount) =>
    platformPhotoPicker.pickFromLibrary(maxCount).catch(throwUnsupportedFileError),
};
