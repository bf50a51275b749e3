import { createRequiredContext } from "@/lib/create-required-context";

import type { Adapters } from "./types";

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>("AdaptersContext");
