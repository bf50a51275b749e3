import type * as english from "../en/food-safety";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  limits: "nuo {{min}} iki {{max}} °C",
  belowZero: "{{label}}: žemiau nulio",
};

export const errors: LithuanianCatalog<typeof english.errors> = {};
