/** Matches a URL that the `media` function issued, and captures its photo id. */
const MEDIA_URL_PATTERN = /^https?:\/\/[^?#]+\?id=([0-9a-f]{64})$/;

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The public address of the `media` function. `functionsUrl` may end with a slash. */
export function getMediaUrl(functionsUrl: string): string {
  return `${functionsUrl.replace(/\/$/, "")}/media`;
}

export function createPhotoUrl(mediaUrl: string, photoId: string): string {
  return `${mediaUrl}?id=${photoId}`;
}

/** Returns the photo id in `url`, or undefined unless the function at `mediaUrl` issued it. */
export function parsePhotoId(mediaUrl: string, url: string): string | undefined {
  const photoId = MEDIA_URL_PATTERN.exec(url)?.[1];
  return photoId && url === createPhotoUrl(mediaUrl, photoId) ? photoId : undefined;
}

/** Returns the thumbnail's URL. A URL of another `MediaStore` has none and is returned unchanged. */
export function getThumbnailUrl(url: string): string {
  return MEDIA_URL_PATTERN.test(url) ? `${url}&size=thumbnail` : url;
}
