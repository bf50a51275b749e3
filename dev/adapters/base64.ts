export function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}

export function createTextFile(name: string, text: string, mimeType = "text/plain") {
  return { name, mimeType, base64: encodeBase64(new TextEncoder().encode(text)) };
}
