import { compact, isEqual } from "es-toolkit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { DraftPhoto, PhotoSource } from "@/types/photos";

import type { Services } from "../core/services";
import type { Session } from "../core/session";

/** Holds the key of the draft whose picker is open, for the case that Android ends the app. */
const OPEN_PICKER_KEY = "openPhotoPicker";

const storedPhotoSchema = z.object({ id: z.string(), isLocal: z.boolean() });
type StoredPhoto = z.infer<typeof storedPhotoSchema>;

export interface PhotoDraftOptions {
  /** Identifies the form, such as `handoff-{loanId}-pickup`. */
  key: string;
  maxCount: number;
  /** The uploaded photos to start from when no draft is stored. */
  initialUrls?: string[];
}

interface PhotoDraftState {
  photos: DraftPhoto[];
  isRestored: boolean;
  isPicking: boolean;
  isCameraDenied: boolean;
}

/** The photos of one form, kept on the phone across restarts until `clear` is called. */
export class PhotoDraft {
  readonly store = createStore<PhotoDraftState>(() => ({
    photos: [],
    isRestored: false,
    isPicking: false,
    isCameraDenied: false,
  }));
  /** Whether a stored draft existed when this object was created. */
  readonly wasStored: boolean;
  private readonly storageKey: string;
  private readonly directory: string;

  constructor(
    private readonly adapters: Services["adapters"],
    private readonly session: Session,
    private readonly options: PhotoDraftOptions,
  ) {
    this.storageKey = `photoDrafts/${options.key}`;
    this.directory = `${session.uid}/${this.storageKey}`;
    this.wasStored = this.readStoredPhotos() !== undefined;
  }

  private get photos(): DraftPhoto[] {
    return this.store.getState().photos;
  }

  /** Loads the stored photos, and those that the picker returned after Android ended the app. */
  async restore(): Promise<void> {
    const { storage } = this.session;
    const { key, initialUrls = [] } = this.options;
    const storedPhotos =
      this.readStoredPhotos() ?? initialUrls.map((url) => ({ id: url, isLocal: false }));
    const photos = await Promise.all(storedPhotos.map((photo) => this.resolvePhoto(photo)));
    this.store.setState({ photos: compact(photos), isRestored: true });

    if (storage.read(OPEN_PICKER_KEY, z.string()) !== key) return;
    const { photoPicker } = this.adapters;
    await this.runPicker(async () => this.addFiles(await photoPicker.getPendingPhotos()));
  }

  pickPhotos(source: PhotoSource): Promise<void> {
    const { photoPicker } = this.adapters;
    return this.runPicker(async () => {
      const result = await (source === "camera"
        ? photoPicker.takePhoto()
        : photoPicker.pickFromLibrary(this.options.maxCount - this.photos.length));
      this.store.setState({ isCameraDenied: result.status === "denied" });
      if (result.status !== "picked") return;
      await this.addFiles(result.uris);
      if (result.error) throw result.error;
    });
  }

  /** Copies the files at `uris` into the draft, up to its `maxCount`. */
  async addFiles(uris: string[]): Promise<void> {
    const { fileStorage } = this.adapters;
    for (const sourceUri of uris.slice(0, this.options.maxCount - this.photos.length)) {
      const id = await fileStorage.saveFile(sourceUri, this.directory);
      const uri = await fileStorage.getFileUri(id);
      await this.savePhotos([...this.photos, { id, isLocal: true, uri }]);
    }
  }

  async removePhoto({ id, isLocal }: DraftPhoto): Promise<void> {
    await this.savePhotos(this.photos.filter((photo) => photo.id !== id));
    if (isLocal) await this.adapters.fileStorage.deleteFile(id);
  }

  movePhoto(movedPhoto: DraftPhoto, targetIndex: number): Promise<void> {
    const photos = this.photos.filter((photo) => photo.id !== movedPhoto.id);
    photos.splice(targetIndex, 0, movedPhoto);
    return this.savePhotos(photos);
  }

  async clear(): Promise<void> {
    this.store.setState({ photos: [] });
    await this.session.storage.remove(this.storageKey);
    await this.adapters.fileStorage.deleteDirectory(this.directory);
  }

  /** Sets `isPicking`, which keeps a form from being submitted, until `addPhotos` settles. */
  private async runPicker(addPhotos: () => Promise<void>): Promise<void> {
    if (this.store.getState().isPicking) return;
    this.store.setState({ isPicking: true });
    try {
      await this.session.storage.write(OPEN_PICKER_KEY, this.options.key);
      await addPhotos();
    } finally {
      this.store.setState({ isPicking: false });
      await this.session.storage.remove(OPEN_PICKER_KEY);
    }
  }

  private readStoredPhotos(): StoredPhoto[] | undefined {
    return this.session.storage.read(this.storageKey, z.array(storedPhotoSchema));
  }

  /** Resolves to null when the photo's file is gone. */
  private async resolvePhoto(photo: StoredPhoto): Promise<DraftPhoto | null> {
    if (!photo.isLocal) return { ...photo, uri: photo.id };
    const uri = await this.adapters.fileStorage.getFileUri(photo.id).catch(() => null);
    return uri ? { ...photo, uri } : null;
  }

  private savePhotos(photos: DraftPhoto[]): Promise<void> {
    this.store.setState({ photos });
    const photoIds = photos.map(({ id }) => id);
    if (isEqual(photoIds, this.options.initialUrls ?? [])) {
      return this.session.storage.remove(this.storageKey);
    }
    const storedPhotos = photos.map(({ id, isLocal }) => ({ id, isLocal }));
    return this.session.storage.write(this.storageKey, storedPhotos);
  }
}
