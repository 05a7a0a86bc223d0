import { MAX_NAME_LENGTH } from '@/domain/admin/admin-inputs';
import { formatBytes, formatCount } from '@/domain/common/format';
import { truncateText } from '@/domain/common/text';
import {
  calculateTotalBytes,
  type JobInput,
  MAX_JOB_BYTES,
  MAX_JOB_FILE_COUNT,
  relativePathSchema,
} from '@/domain/jobs/job-input';

import type { ChosenFile } from './job-uploads';

export const EPUB_FILE_PATTERN = /\.epub$/i;
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|webp)$/i;
const HIDDEN_PATH_PATTERN = /(^|\/)(\.|__MACOSX\/)/;

/** The drop zone adds `path`, which starts with "/" or "./". */
type FileWithPath = File & { path?: string };

/** The server refuses a name that ends in a dot or a space. */
function getRelativePath(file: FileWithPath): string {
  return (file.path || file.webkitRelativePath || file.name).replace(/^\.?\//, '').replace(/[. ]+(?=\/|$)/g, '');
}

/** Leaves out hidden files. The one image among files that were chosen without their directory is the cover. */
export function readChosenFiles(files: readonly FileWithPath[]): ChosenFile[] {
  const chosenFiles = files
    .map((file) => ({ path: getRelativePath(file), file }))
    .filter(({ path }) => !HIDDEN_PATH_PATTERN.test(path));
  const [image, ...otherImages] = chosenFiles.filter(({ path }) => IMAGE_EXTENSION_PATTERN.test(path));
  const isStructured = chosenFiles.some(({ path }) => /\/|^(author|course)\.ya?ml/i.test(path));
  if (image && otherImages.length === 0 && !isStructured) {
    image.path = `cover${image.path.slice(image.path.lastIndexOf('.'))}`;
  }
  return chosenFiles;
}

/** Names a job after its one directory, or else after its EPUB or its first file. */
export function createJobName(files: readonly ChosenFile[]): string {
  const [rootName, ...otherRootNames] = new Set(files.map(({ path }) => path.split('/')[0]));
  const mainFile = files.find(({ path }) => EPUB_FILE_PATTERN.test(path)) ?? files[0];
  return truncateText((otherRootNames.length === 0 ? rootName : mainFile?.file.name) ?? '', MAX_NAME_LENGTH);
}

/** Returns, in an editor's words, why the server would refuse `files`. */
export function findFilesProblem(files: JobInput['files']): string | null {
  if (files.length === 0) return 'There are no files in that folder.';
  if (files.length > MAX_JOB_FILE_COUNT) {
    return `That is ${formatCount(files.length, 'file')}, and the site takes ${formatCount(MAX_JOB_FILE_COUNT, 'file')} at a time.`;
  }
  const totalBytes = calculateTotalBytes(files);
  if (totalBytes > MAX_JOB_BYTES) {
    return `These files come to ${formatBytes(totalBytes)}, and the site takes ${formatBytes(MAX_JOB_BYTES)} at a time. Choose fewer titles, or MP3 in place of WAV.`;
  }
  const invalidFile = files.find(({ path }) => !relativePathSchema.safeParse(path).success);
  if (invalidFile) return `“${invalidFile.path}” is in too many folders, or has a name that can’t be used.`;
  const paths = files.map(({ path }) => path);
  const repeatedPath = paths.find((path, index) => paths.indexOf(path) !== index);
  return repeatedPath ? `Two files are called “${repeatedPath}”. Rename one, or choose their folder.` : null;
}
