import fc from "fast-check";

import { getAdminEnvironment, TEST_PORTS } from "../../dev/runtime/environment";

Object.assign(process.env, getAdminEnvironment(TEST_PORTS));
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });
