import { randomUUID } from "node:crypto";

import sharp from "sharp";

import { createLoanPhotoPath, createToolPhotoPath } from "@domain/photos/paths";
import { storePhoto } from "@functions/media/storePhoto";

export function createImage({ width = 64, height = 48, background = "orange" } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Stores `file`, or a small generated image, as a tool photo or a photo for `loanId`. */
export async function uploadPhoto(server, member, { loanId, file } = {}) {
  const fileName = `${randomUUID()}.jpg`;
  return storePhoto(server, {
    uploaderId: member.uid,
    path: loanId
      ? createLoanPhotoPath(loanId, fileName)
      : createToolPhotoPath(member.uid, fileName),
    file: file ?? (await createImage().jpeg().toBuffer()),
  });
}
