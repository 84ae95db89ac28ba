export { BlockedMembersScreen as default } from '@/features/account/BlockedMembersScreen';
