// Hands a CSV file to the share sheet, from which it can be saved or sent.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function saveCsv(name, text) {
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}.-]+/gu, '-'));
  // Reading a reply as text drops the mark that tells Excel the file is UTF-8.
  file.write(text.replace(/^\uFEFF?/, '\uFEFF'));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
