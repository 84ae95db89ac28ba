export { CuratorScreen as default } from '@/features/curator/CuratorScreen';
