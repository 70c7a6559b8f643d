const addresses = new Map();

/** Downloads the bytes as a file. */
export async function saveFile({ name, mimeType, bytes }) {
  forgetFile(name);
  addresses.set(name, URL.createObjectURL(new Blob([bytes], { type: mimeType })));
  Object.assign(document.createElement('a'), { href: addresses.get(name), download: name }).click();
}

export const forgetFile = (name) => URL.revokeObjectURL(addresses.get(name));
