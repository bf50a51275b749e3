import type { ComponentProps } from "react";

import { ConnectionBanner } from "@/components/offline-queue/ConnectionBanner";
import { StackHeader } from "@/components/ui/StackHeader";

/** The header of a pushed screen that shows server data, with the connection banner. */
export function DetailHeader(props: ComponentProps<typeof StackHeader>) {
  return (
    <>
      <StackHeader {...props} />
      <ConnectionBanner />
    </>
  );
}
