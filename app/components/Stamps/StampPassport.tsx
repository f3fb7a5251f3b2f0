// SKELETON(photos)
export function StampPassport(_props: { walkId: string }) {
  return null;
}
