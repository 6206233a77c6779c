import type { Form } from '../adult';

/** What kind of body a student has. Poses are named as the library lists them. */
export interface Habits {
  /** What they make of the way in, where it differs from the textbook. */
  firstTry(entryId: string): Partial<Form>;
  /** As near as they can get to a form. */
  withinReach(entryId: string, form: Form): Form;
  /** How far each joint wanders in the picture, as they tremble and the model wavers. */
  wobblePx: number;
}

export const SUPPLE: Habits = {
  firstTry: () => ({}),
  withinReach: (_, form) => form,
  wobblePx: 0,
};
