import uuid from 'react-native-uuid';
import { array, string, ValidationError, type Schema } from 'yup';
import type { Session, SessionItem } from './slices/sessions';

export const MAX_ITEMS = 30;
const MAX_NAME_CHARACTERS = 40;
/** The longest emoji takes 15 code units. The bound stops an endless pile of accents. */
const MAX_UNITS_PER_CHARACTER = 16;
const OVERRIDE_SEC = { min: 10, max: 300 };

/** A session item as it is being typed. */
export interface DraftItem extends Omit<SessionItem, 'durationOverrideSec'> {
  /** Tells apart two items with the same pose. */
  key: string;
  duration: string;
}

export interface SessionDraft {
  name: string;
  items: DraftItem[];
}

/** Hermes has no Intl.Segmenter: a flag, or a symbol with its marks and joined symbols. */
const CHARACTER =
  /\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D.)*/gu;

const tidy = (name: string) =>
  name
    .normalize()
    .replace(/[\u200B\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Going through both cases makes 'Straße' equal 'STRASSE'. */
const folded = (name: string) => tidy(name).normalize('NFKC').toLowerCase().toUpperCase();

/** Some keypads type full-width digits. */
const plainDigits = (typed: string) => typed.normalize('NFKC').trim();

const nameSchema = string()
  .transform(tidy)
  .required('Enter a name')
  .test(
    'length',
    `Use ${MAX_NAME_CHARACTERS} characters or fewer`,
    (name) =>
      name.length <= MAX_NAME_CHARACTERS * MAX_UNITS_PER_CHARACTER &&
      (name.match(CHARACTER) ?? []).length <= MAX_NAME_CHARACTERS,
  );

const itemsSchema = array()
  .min(1, 'Add at least one pose')
  .max(MAX_ITEMS, `A session holds up to ${MAX_ITEMS} poses`);

const durationSchema = string()
  .transform(plainDigits)
  .defined()
  .test(
    'seconds',
    `Enter a whole number from ${OVERRIDE_SEC.min} to ${OVERRIDE_SEC.max}`,
    (typed) =>
      typed === '' ||
      (/^\d+$/.test(typed) &&
        Number(typed) >= OVERRIDE_SEC.min &&
        Number(typed) <= OVERRIDE_SEC.max),
  );

function errorOf(schema: Schema, value: unknown): string | null {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    if (ValidationError.isError(error)) {
      return error.message;
    }
    throw error;
  }
}

/** A session may keep its own name even if one that storage has given back shares it. */
export function nameError(
  typed: string,
  sessions: Session[],
  ownId?: string,
): string | null {
  const isUnique = (name: string) => {
    const wanted = folded(name);
    const holders = sessions.filter((session) => folded(session.name) === wanted);
    return holders.length === 0 || holders.some(({ id }) => id === ownId);
  };
  return errorOf(
    nameSchema.test('unique', 'You already have a session with this name', isUnique),
    typed,
  );
}

export const itemsError = (items: unknown[]) => errorOf(itemsSchema, items);

export const durationError = (typed: string) => errorOf(durationSchema, typed);

export const toDraftItem = ({
  durationOverrideSec,
  ...item
}: SessionItem): DraftItem => ({
  ...item,
  key: uuid.v4(),
  duration: String(durationOverrideSec ?? ''),
});

/** Meant for a draft with no errors. */
export const fromDraft = (draft: SessionDraft): Pick<Session, 'name' | 'items'> => ({
  name: tidy(draft.name),
  items: draft.items.map(({ poseId, duration, enabled }) => ({
    poseId,
    durationOverrideSec: Number(plainDigits(duration)) || null,
    enabled,
  })),
});
