/** Plays the other person's voice. */
export const farEnd = new Audio();
