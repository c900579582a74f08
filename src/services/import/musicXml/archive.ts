import JSZip from 'jszip';

import { type CooperativeTask, createSubtask } from '@/utils/async/cooperativeTask';
import { computeSum } from '@/utils/math/statistics';

import { ImportError, type NotationProgram } from '../importProblem';
import { MAX_DECOMPRESSED_BYTES } from '../limits';
import { decodeXml } from './decodeXml';
import { findDescendant, parseXmlDocument } from './xmlElement';

declare module 'jszip' {
  interface JSZipObject {
    /** Part of JSZip's documented API, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

const CONTAINER_PATH = 'META-INF/container.xml';
const SCORE_PATH = /^(?!.*(META-INF|__MACOSX)\/).*\.(music)?xml$/i;

/** Project formats that are also ZIP archives, by an entry that each contains. */
const PROJECT_PATHS: readonly [RegExp, NotationProgram][] = [
  [/\.mscx$/, 'MuseScore'],
  [/^score\.dat$/, 'Finale'],
  [/^score\.dtn$/, 'Dorico'],
  [/\.gpif$/, 'Guitar Pro'],
];

/** Returns the undecoded score document of a compressed MusicXML (.mxl) file. */
export async function extractScoreXml(
  bytes: Uint8Array,
  task: CooperativeTask,
): Promise<Uint8Array> {
  const archive = await JSZip.loadAsync(bytes);
  const program = PROJECT_PATHS.find(([path]) => archive.file(path).length > 0)?.[1];
  if (program) {
    throw new ImportError({ kind: 'project', program });
  }
  const rootPath = await readRootPath(archive, task);
  // An archive made by hand has no container, and a non-ASCII entry name may not match its path.
  const entry = archive.file(rootPath) ?? archive.file(SCORE_PATH)[0];
  if (!entry) {
    throw new ImportError({ kind: 'unknownFormat' });
  }
  return decompressEntry(entry, task);
}

async function readRootPath(archive: JSZip, task: CooperativeTask): Promise<string> {
  const entry = archive.file(CONTAINER_PATH);
  if (!entry) {
    return '';
  }
  const bytes = await decompressEntry(entry, createSubtask(task, 0, 0));
  const document = parseXmlDocument(decodeXml(bytes));
  const rootFile = findDescendant(document, 'container', 'rootfiles', 'rootfile');
  return rootFile?.attributes['full-path'] ?? '';
}

/** Streams the entry, because an archive can misstate its size and `async()` has no limit. */
function decompressEntry(entry: JSZip.JSZipObject, task: CooperativeTask): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    let isYielding = false;

    function resumeStream(): void {
      isYielding = false;
      if (byteCount <= MAX_DECOMPRESSED_BYTES) {
        stream.resume();
      }
    }

    // A paused stream still emits the rest of the input block that it is inflating.
    stream.on('data', (chunk, { percent }) => {
      byteCount += chunk.length;
      if (byteCount > MAX_DECOMPRESSED_BYTES) {
        stream.pause();
        reject(new ImportError({ kind: 'archiveTooLarge' }));
        return;
      }
      chunks.push(chunk);
      if (!isYielding && task.shouldYield()) {
        isYielding = true;
        stream.pause();
        task.yieldProgress(percent / 100).then(resumeStream, reject);
      }
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(concatenateChunks(chunks)));
    stream.resume();
  });
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(computeSum(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
