// SKELETON(trail)
export function PostSheet(_props: { postId: string | null; onClose: () => void }) {
  return null;
}
