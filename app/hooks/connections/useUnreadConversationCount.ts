import { useConversations } from './useConversations';

export function useUnreadConversationCount(): number {
  return useConversations().filter(({ isUnread }) => isUnread).length;
}
