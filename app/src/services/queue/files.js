// Queued routes and photos, as files in the app's documents folder, which the system never clears.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'queue');
// Found by name each time, because iOS moves the folder when the app is updated.
const fileNamed = (name) => new File(folder(), name);

export async function saveFile(name, { uri, json }) {
  folder().create({ idempotent: true });
  if (uri) await new File(uri).copy(fileNamed(name));
  else fileNamed(name).write(JSON.stringify(json));
}

export const readFileBytes = (name) => fileNamed(name).bytes();

export const fileUri = async (name) => fileNamed(name).uri;

export async function deleteFile(name) {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}
