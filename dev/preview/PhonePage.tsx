import { useState } from "react";

import { App } from "@/app/App";
import { createFakeAdapters, type FakeControls } from "@/dev/adapters";

import { deviceStore } from "./device-store";
import { GalleryPage } from "./GalleryPage";
import { previewOptions } from "./options";
import { SystemBars } from "./SystemBars";

declare global {
  interface Window {
    deviceControls: FakeControls;
  }
}

const { apiUrl, hasMap, hasFrame, showsGallery, statusBarTime } = previewOptions;

function createPreviewAdapters() {
  const { adapters, controls } = createFakeAdapters({
    apiUrl,
    hasMap,
    storage: localStorage,
    store: deviceStore,
  });
  window.deviceControls = controls;

  // The browser's download stands in for the share sheet.
  deviceStore.subscribe(({ sharedFiles }, previousState) => {
    for (const { name, mimeType, base64 } of sharedFiles.slice(previousState.sharedFiles.length)) {
      const href = `data:${mimeType};base64,${base64}`;
      Object.assign(document.createElement("a"), { href, download: name }).click();
    }
  });
  return adapters;
}

export function PhonePage() {
  const [adapters] = useState(createPreviewAdapters);
  return (
    <>
      {showsGallery ? <GalleryPage adapters={adapters} /> : <App adapters={adapters} />}
      {hasFrame && <SystemBars time={statusBarTime} />}
    </>
  );
}
