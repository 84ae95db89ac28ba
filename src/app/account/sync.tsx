export { PendingChangesScreen as default } from '@/features/sync/PendingChangesScreen';
