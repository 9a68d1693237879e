// Downloads a CSV file. A web view can't download, so there the phone app takes it.
import { isInPhoneApp, tellPhone } from './phoneHost.web';

export async function saveCsv(name, text) {
  if (isInPhoneApp()) return tellPhone({ type: 'csv', name, text });
  const link = document.createElement('a');
  // Reading a reply as text drops the mark that tells Excel the file is UTF-8.
  link.href = URL.createObjectURL(new Blob([text.replace(/^\uFEFF?/, '\uFEFF')], { type: 'text/csv' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
