export const KNEE_WITH_TOES = 'Point that knee the same way as your toes';
export const KNEE_UNLOCKED = "Don't lock your standing knee";
export const KNEES_UNLOCKED = "Don't lock your knees";
