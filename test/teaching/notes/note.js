// Each note sets a body by how it differs from dev/adult/textbook.ts.

/** As good as the textbook: it scores 100 and earns no tip. */
export const ideal = (what, form) => ({ verdict: 'ideal', what, form });

/** The timer runs, in the full form or the gentle one, and there is nothing to mend. */
export const counts = (what, form) => ({ verdict: 'counts', what, form });

/** Earns one of the cues that would mend it, as a correction or as the first tip. */
export const told = (what, form, ...mends) => ({ verdict: 'told', what, form, mends });

/** The same, and the timer stops too. */
export const stops = (...note) => ({ ...told(...note), verdict: 'stops' });

/** Another pose, or what is left of this one, that must not run the timer. */
export const isNot = (what, form, shownAs) => ({ verdict: 'isNot', what, form, shownAs });
