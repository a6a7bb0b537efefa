import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './shared-file';

/** Opens the system's share sheet on a temporary copy that has the file's name. */
export async function shareFile(shared: SharedFile) {
  const file = new File(Paths.cache, shared.name);
  file.create({ overwrite: true });
  file.write('text' in shared ? shared.text : await new File(shared.uri).bytes());
  await shareAsync(file.uri, { mimeType: shared.mimeType });
}
