import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { array, type Schema } from 'yup';
import type { PoseDefinition } from '../../src/poses/definition';
import { LIBRARY } from '../../src/poses/library';
import { readJson } from '../media/readJson';
import {
  clipLabel,
  traceLabel,
  type ClipLabel,
  type Label,
  type TraceLabel,
} from './labels';

const PICTURE_NAME = /^[^.].*\.(jpe?g|png|webp)$/i;

/** `sides` has those that may count: only one, where the label names it. */
type Labelled<Kind extends Label> = Kind & { sides: PoseDefinition[] };

export type Clip = Labelled<ClipLabel>;
export type Trace = Labelled<TraceLabel>;

export interface Photo {
  file: string;
  /** A library entry's id, 'other' or 'empty'. */
  label: string;
}

export interface Samples {
  people: Photo[];
  emptyRooms: Photo[];
  clips: Clip[];
  traces: Trace[];
  /** What was left out, and why. */
  notes: string[];
}

const isFolder = (file: string) => existsSync(file) && statSync(file).isDirectory();
const namesIn = (folder: string) => (isFolder(folder) ? readdirSync(folder).sort() : []);
const findEntry = (id: string) => LIBRARY.find((entry) => entry.id === id);

function listPhotos(folder: string, notes: string[]): Photo[] {
  return namesIn(folder).flatMap((label) => {
    const photos = namesIn(path.join(folder, label))
      .filter((name) => PICTURE_NAME.test(name))
      .map((name) => ({ file: path.join(folder, label, name), label }));
    if (photos.length === 0 || ['other', 'empty'].includes(label) || findEntry(label)) {
      return photos;
    }
    notes.push(`Left out photos/${label}: the library has no such pose`);
    return [];
  });
}

function listLabelled<Kind extends Label>(
  folder: string,
  schema: Schema<Kind>,
  notes: string[],
): Labelled<Kind>[] {
  const index = path.join(folder, 'labels.json');
  const labels = existsSync(index) ? readJson(index, array(schema).required()) : [];
  return labels.flatMap((label) => {
    const file = path.join(folder, label.file);
    const sides = findEntry(label.pose)?.sides.filter(
      ({ side }) => !side || !label.side || side === label.side,
    );
    if (sides && existsSync(file)) {
      return { ...label, file, sides };
    }
    const reason = sides ? 'the file is missing' : `the library has no ${label.pose}`;
    notes.push(`Left out ${path.basename(folder)}/${label.file}: ${reason}`);
    return [];
  });
}

/** Finds photos/, clips/ and traces/. Any may be absent. */
export function listSamples(typedPath: string): Samples {
  // npm runs a script in the project's root, wherever the command was typed.
  const folder = path.resolve(process.env.INIT_CWD ?? '.', typedPath);
  if (!isFolder(folder)) {
    throw new Error(`There is no folder at ${folder}`);
  }
  const notes: string[] = [];
  const photos = listPhotos(path.join(folder, 'photos'), notes);
  const clips = listLabelled(path.join(folder, 'clips'), clipLabel, notes);
  const traces = listLabelled(path.join(folder, 'traces'), traceLabel, notes);

  if (photos.length + clips.length + traces.length === 0) {
    const needs = 'photos/<pose>/, clips/labels.json or traces/labels.json';
    throw new Error(
      [...notes, `Found no samples in ${folder}. It needs ${needs}.`].join('\n'),
    );
  }
  return {
    people: photos.filter(({ label }) => label !== 'empty'),
    emptyRooms: photos.filter(({ label }) => label === 'empty'),
    clips,
    traces,
    notes,
  };
}
