export { CommunityRulesScreen as default } from '@/features/legal/CommunityRulesScreen';
