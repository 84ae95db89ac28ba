export { WorkoutScreen as default } from '@/features/workout/WorkoutScreen';
