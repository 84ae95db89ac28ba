export { MemberScreen as default } from '@/features/profile/MemberScreen';
