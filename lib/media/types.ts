import type { LocalFile } from "../adapters/types";

/** A path on the server, or a file on the phone that has not been uploaded yet. */
export type PhotoSource = string | LocalFile;

export type PhotoSize = "thumbnail" | "full";
