import type { Form } from '../adult';

/** What changes in someone who is in `form`. `textbook` is what the words are aiming at. */
export type Movement = (form: Form, textbook: Form) => Partial<Form>;

export type Measure = {
  [Key in keyof Form]: Form[Key] extends number ? Key : never;
}[keyof Form];

/** For words that say how far to go. */
export const to =
  (changes: Partial<Form>): Movement =>
  () =>
    changes;

/** For words such as "more" and "a little". */
export const by =
  (measure: Measure, amount: number): Movement =>
  (form) => ({ [measure]: form[measure] + amount });

/** For words that ask for a part of the pose itself. */
export const mending =
  (...parts: (keyof Form)[]): Movement =>
  (_, textbook) =>
    Object.fromEntries(parts.map((part) => [part, textbook[part]]));

export const both =
  (first: Movement, second: Movement): Movement =>
  (...forms) => ({ ...first(...forms), ...second(...forms) });
