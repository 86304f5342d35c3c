export { FriendScreen as default } from '@/features/friends/FriendScreen';
