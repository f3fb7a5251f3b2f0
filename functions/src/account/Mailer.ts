// SKELETON(profile)
export type Mailer = object;
