// How long the coach waits for each thing. Only the gap between poses (plan.ts) and the
// length of a line (speaking/pace.ts) are elsewhere, since they depend on the user.

// The camera

/** Nothing counts across a longer gap between two frames. */
export const MAX_FRAME_GAP_MS = 1500;
export const CAMERA_STALL_MS = 3000;
/** A cold camera may take longer over its first frame than a running one. */
export const CAMERA_START_MS = 10_000;
export const LOW_LIGHT_MS = 5000;
export const EMPTY_ROOM_MS = 180_000;

// How long the frames must show a thing before it is believed

/** A match, the loss of one, and anything else not named here. */
export const STEADY_MS = 500;
/** Long enough to outvote a 300 ms jump to a passer-by. */
export const VOTE_MS = 800;
/** Under `STEADY_MS`, so that a quick slip is over by the time that it ends the hold. */
export const MOVEMENT_MS = 300;
export const FRAMED_MS = 1000;
export const MENDED_MS = 1000;
export const RESTING_MS = 1500;
export const OUT_OF_VIEW_MS = 2000;
export const GESTURE_MS = 2000;
/** A hold, or a run of frames, that has lasted this long is no accident. */
export const SETTLED_MS = 2000;
/** The longest of these, and so as far back as frames are remembered. */
export const TIP_MS = 3000;

// A pose

export const COUNT_IN_MS = 3000;
export const UNHEEDED_DEPTH_MS = 5000;
/** A cue has been heeded once the hold after it lasts this long. */
export const HEEDED_MS = 10_000;
/** Stepping down is part of balancing, so it is a rest only after this long. */
export const BALANCE_REST_MS = 10_000;
export const SKIP_OFFER_MS = 60_000;

// A hold

export const BETWEEN_TIPS_MS = 8000;
export const BREATH_AFTER_MS = 6000;
export const SHORTEST_HOLD_FOR_BREATH_MS = 20_000;
export const LAST_SECONDS_MS = 5000;
/** With less than this left, "Five more seconds" is no longer true. */
export const TOO_LATE_FOR_FIVE_MS = 3500;
export const SHORTEST_HOLD_FOR_FIVE_MS = 15_000;

// Speaking

export const NO_REPEAT_MS = 4000;
export const BETWEEN_CORRECTIONS_MS = 2500;
/** Time to act on a line before being corrected... */
export const AFTER_LINE_MS = 800;
/** ...which is longer after an instruction... */
export const AFTER_INSTRUCTION_MS = 3000;
/** ...and for someone who is still moving. */
export const AFTER_LINE_MOVING_MS = 3500;
/** A correction that goes unheeded comes back this much later each time. */
export const REMINDER_STEP_MS = 6000;
/** A wait is explained after this long, however mixed the frames are... */
export const EXPLAIN_MS = 4000;
/** ...and this much later, over whatever else is being said. */
export const EXPLAIN_GRACE_MS = 600;
/** An instruction explains a wait for this long... */
export const INSTRUCTION_LASTS_MS = 9000;
/** ...and a reason for this long. By ear, a longer silence would pass for a hold. */
export const REASON_LASTS_MS = 30_000;
/** Slips that are each too short to explain get a word once they add up to this. */
export const SILENT_SLIPS_MS = 10_000;
