// SKELETON(photos)
export function PhotoGrid(_props: { walkId: string }) {
  return null;
}
