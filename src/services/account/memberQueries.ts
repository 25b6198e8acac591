import { getMemberPath } from "@domain/common/paths";
import { memberSchema } from "@domain/members/member";

import { createDocumentQuery } from "../core/dataQuery";

export function createMemberQuery(memberId: string) {
  return createDocumentQuery(getMemberPath(memberId), memberSchema);
}
