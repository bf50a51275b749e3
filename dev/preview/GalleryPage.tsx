import { SafeAreaProvider } from "react-native-safe-area-context";

import { ComponentGallery } from "@/dev/gallery/ComponentGallery";
import { AdaptersProvider } from "@/lib/adapters/context";
import type { Adapters } from "@/lib/adapters/types";

export function GalleryPage({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersProvider adapters={adapters}>
      <SafeAreaProvider>
        <ComponentGallery />
      </SafeAreaProvider>
    </AdaptersProvider>
  );
}
