export { PrivacyPageScreen as default } from '@/features/legal/PrivacyPageScreen';
