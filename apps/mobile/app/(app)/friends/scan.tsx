export { ScanFriendScreen as default } from '@/features/friends/ScanFriendScreen';
