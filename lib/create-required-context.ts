import { createContext, use } from "react";

/** Returns a context and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no value in this part of the tree`);
    return value;
  }
  return [Context, useValue] as const;
}
