export { SessionScreen as default } from '@/features/training/SessionScreen';
