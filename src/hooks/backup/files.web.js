import { checkFileSize, notUtf8 } from '../../redux/rules/backup/import';

let lastExportUrl;

export async function forgetExports() {
  URL.revokeObjectURL(lastExportUrl);
}

export async function writeFile({ name, pieces }) {
  await forgetExports();
  lastExportUrl = URL.createObjectURL(new Blob([...pieces], { type: 'application/json' }));
  const link = Object.assign(document.createElement('a'), { href: lastExportUrl, download: name });
  return async () => link.click();
}

async function readText(file) {
  checkFileSize(file.size);
  const bytes = await file.arrayBuffer();
  try {
    // As a stream, so that a file cut off inside its last character is left for the parser to name.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw notUtf8();
  }
}

export function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(() => readText(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}
