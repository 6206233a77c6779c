import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { array, number, object, string, tuple, type InferType } from 'yup';
import type { LibraryEntry } from '../../src/poses/definition';
import { LIBRARY } from '../../src/poses/library';
import { readPhoto } from '../media/readPhoto';

const PICTURE_NAME = /^[^.].*\.(jpe?g|png|webp)$/i;

const span = tuple([number().required(), number().required()])
  .required()
  .test('order', '${path} ends before it starts', ([from, to]) => from <= to);

const clipLabels = object({
  file: string().required(),
  pose: string().required(),
  in: array(span).default([]),
  out: array(span).default([]),
  faults: array(object({ span, fault: string().required() })).default([]),
});

export type Span = [fromSec: number, toSec: number];

export interface Clip extends InferType<typeof clipLabels> {
  entry: LibraryEntry;
}

export interface Photo {
  file: string;
  /** A library entry's id, or 'other'. */
  label: string;
}

export interface Samples {
  people: Photo[];
  emptyRooms: string[];
  clips: Clip[];
  /** What was left out, and why. */
  notes: string[];
}

const isFolder = (file: string) => existsSync(file) && statSync(file).isDirectory();
const namesIn = (folder: string) => (isFolder(folder) ? readdirSync(folder).sort() : []);
const findEntry = (id: string) => LIBRARY.find((entry) => entry.id === id);

async function picturesIn(folder: string, notes: string[]): Promise<string[]> {
  const files: string[] = [];
  for (const name of namesIn(folder).filter((each) => PICTURE_NAME.test(each))) {
    const file = path.join(folder, name);
    await readPhoto(file).then(
      () => files.push(file),
      () => notes.push(`Left out ${file}: it can't be read as a picture`),
    );
  }
  return files;
}

function readLabels(file: string) {
  try {
    const labels: unknown = existsSync(file)
      ? JSON.parse(readFileSync(file, 'utf8'))
      : [];
    return array(clipLabels).required().validateSync(labels);
  } catch (error) {
    throw new Error(`Can't use ${file}: ${(error as Error).message}`);
  }
}

/** Finds photos/<pose>/, photos/other/, photos/empty/ and clips/. Any may be absent. */
export async function listSamples(typedPath: string): Promise<Samples> {
  // npm runs a script in the project's root, wherever the command was typed.
  const folder = path.resolve(process.env.INIT_CWD ?? '.', typedPath);
  if (!isFolder(folder)) {
    throw new Error(`There is no folder at ${folder}`);
  }
  const samples: Samples = { people: [], emptyRooms: [], clips: [], notes: [] };

  for (const label of namesIn(path.join(folder, 'photos'))) {
    const files = await picturesIn(path.join(folder, 'photos', label), samples.notes);
    if (label === 'empty') {
      samples.emptyRooms = files;
    } else if (label === 'other' || findEntry(label)) {
      samples.people.push(...files.map((file) => ({ file, label })));
    } else if (files.length > 0) {
      samples.notes.push(`Left out photos/${label}: the library has no such pose`);
    }
  }

  for (const labels of readLabels(path.join(folder, 'clips', 'labels.json'))) {
    const file = path.join(folder, 'clips', labels.file);
    const entry = findEntry(labels.pose);
    if (entry && existsSync(file)) {
      samples.clips.push({ ...labels, file, entry });
    } else {
      const reason = entry ? 'the file is missing' : `the library has no ${labels.pose}`;
      samples.notes.push(`Left out clips/${labels.file}: ${reason}`);
    }
  }

  if (samples.people.length + samples.emptyRooms.length + samples.clips.length === 0) {
    throw new Error(
      [
        ...samples.notes,
        `Found no samples in ${folder}. It needs photos/<pose>/ or clips/labels.json.`,
      ].join('\n'),
    );
  }
  return samples;
}
