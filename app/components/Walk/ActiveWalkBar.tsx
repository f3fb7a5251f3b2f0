// SKELETON(walk)
export function ActiveWalkBar() {
  return null;
}
