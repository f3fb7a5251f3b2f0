export const MAX_POST_LENGTH = 280;
