import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const cached = (name) => new File(Paths.cache, name);

/** Offers the bytes as a file in the phone's share sheet, from which it can be saved or sent. */
export async function saveFile({ name, mimeType, bytes }) {
  const file = cached(name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  // The app that takes it may read it after the sheet has closed, so it stays until `forgetFile`.
  await shareAsync(file.uri, { mimeType });
}

export function forgetFile(name) {
  if (cached(name).exists) cached(name).delete();
}
