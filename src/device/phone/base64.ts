// Hermes implements atob and btoa natively; a JavaScript codec is too slow for an imported archive.
declare function atob(base64: string): string;
declare function btoa(binaryText: string): string;

/** Keeps the argument list of `String.fromCharCode` within the engine's stack limit. */
const MAX_ARGUMENT_COUNT = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const chunk = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk) as string);
  }
  return btoa(chunks.join(''));
}

export function decodeBase64(base64: string): Uint8Array {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}
