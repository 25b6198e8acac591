import { z } from "zod";

import { DomainError } from "../common/errors";
import { idSchema } from "../common/schemas";

const pathSegmentsSchema = z.tuple([
  z.enum(["tools", "loans"]),
  idSchema,
  z.string().regex(/^\w[\w.-]{0,127}$/),
]);

export type UploadTarget = { type: "tool"; ownerId: string } | { type: "loan"; loanId: string };

export function createToolPhotoPath(ownerId: string, fileName: string): string {
  return `tools/${ownerId}/${fileName}`;
}

export function createLoanPhotoPath(loanId: string, fileName: string): string {
  return `loans/${loanId}/${fileName}`;
}

/** Parses `tools/{uid}/NAME` or `loans/{loanId}/NAME`, and throws for any other `path`. */
export function parseUploadPath(path: string): UploadTarget {
  const segments = pathSegmentsSchema.safeParse(path.split("/"));
  if (!segments.success) {
    throw new DomainError("invalid-argument", "A photo can't be saved under that name.", "path");
  }
  const [collection, id] = segments.data;
  return collection === "tools" ? { type: "tool", ownerId: id } : { type: "loan", loanId: id };
}
