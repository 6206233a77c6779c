export const KNEE_OVER_TOES = 'Keep the knee pointing over your toes';
export const KNEE_UNLOCKED = "Don't lock your standing knee";
export const KNEES_UNLOCKED = "Don't lock your knees";
