import generated from './notices.json';

export interface LicenceNotice {
  licence: string;
  works: { name: string; copyright: string }[];
  /** Paragraphs are parted by a blank line. */
  text: string;
}

/** Everything by others that ships in the app. `npm run notices` writes the list. */
export const NOTICES: LicenceNotice[] = generated;
