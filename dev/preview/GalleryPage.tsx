import { SafeAreaProvider } from "react-native-safe-area-context";

import { ComponentGallery } from "@/dev/gallery/ComponentGallery";
import { AdaptersContext } from "@/lib/adapters/context";
import type { Adapters } from "@/lib/adapters/types";

export function GalleryPage({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider>
        <ComponentGallery />
      </SafeAreaProvider>
    </AdaptersContext>
  );
}
