export const texts = {
  addPhoto: "Add a photo",
  takePhoto: "Take a photo",
  chooseFromLibrary: "Choose from library",
  photoNumber: "Photo {{number}} of {{total}}",
  openPhoto: "Open photo {{number}} of {{total}}",
  previousPhoto: "Previous photo",
  nextPhoto: "Next photo",
  loadFailed: "Couldn't load this photo.",
  captureFailed: "Couldn't get the photo. Try again.",
  permission: {
    title: "Crewmark can't use the camera",
    denied: "Allow the camera to take a photo, or choose one from your library.",
    blocked:
      "Turn on the camera for Crewmark in your phone's settings, or choose a photo you have.",
    allow: "Allow camera",
  },
};

export const errors = {
  file_too_large: "The file is too large. The limit is {{maxMegabytes}} MB.",
  file_empty: "The file is empty.",
  file_missing: "The file is no longer on this phone. Add it again.",
  image_too_large: "The photo is too large. The limit is 50 megapixels.",
  invalid_image: "This file isn't a photo we can read. Take another one.",
  media_not_found: "The upload is no longer on the server. Add it again.",
  storage_unavailable: "The server can't store files right now. Try again later.",
};
