import type { components } from "./schema";

export type Schemas = components["schemas"];

export type Profile = Schemas["UserResponse"];
export type OwnMembership = Schemas["OwnMembership"];
export type Location = Schemas["LocationResponse"];
