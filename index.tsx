import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { deviceAdapters } from "@/lib/adapters/device";

function Root() {
  return <App adapters={deviceAdapters} />;
}

registerRootComponent(Root);
