import type * as english from "../en/notifications";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {};

export const errors: LithuanianCatalog<typeof english.errors> = {};
