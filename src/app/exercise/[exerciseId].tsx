export { ExerciseScreen as default } from '@/features/exercises/ExerciseScreen';
