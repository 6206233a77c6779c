/** A match, or the loss of one, must last this long to change the state. */
export const STEADY_MS = 500;
/** Nothing counts across a longer gap between two frames. */
export const MAX_FRAME_GAP_MS = 500;
export const CAMERA_STALL_MS = 3000;
/** A cold camera may take longer over its first frame than a running one. */
export const CAMERA_START_MS = 10_000;

export const FRAMED_MS = 1000;
export const COUNT_IN_MS = 3000;
export const OUT_OF_VIEW_MS = 2000;
export const LOW_LIGHT_MS = 5000;
export const SKIP_OFFER_MS = 60_000;

/** No line at all is said twice within this time. */
export const NO_REPEAT_MS = 4000;
export const BETWEEN_CORRECTIONS_MS = 2500;
/** A breath in which to act on one instruction before being given another. */
export const AFTER_INSTRUCTION_MS = 800;
/** A correction that goes unheeded comes back this much later each time... */
export const REMINDER_STEP_MS = 5000;
/** ...up to this, since by ear a longer silence would pass for a hold. */
export const LONGEST_REMINDER_MS = 15_000;
