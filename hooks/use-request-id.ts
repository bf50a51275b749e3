import { randomUUID } from "expo-crypto";
import { useState } from "react";

/**
 * Returns a function that gives equal form values the same record id. Saving again after a lost
 * response then creates no duplicate, and changed values are never answered with the old record.
 */
export function useRequestId() {
  const [idsByValues] = useState(() => new Map<string, string>());
  return (values: object): string => {
    const key = JSON.stringify(values);
    const id = idsByValues.get(key) ?? randomUUID();
    idsByValues.set(key, id);
    return id;
  };
}
