import { getThumbnailPath } from '@/domain/workouts/photo';
import type { Workout } from '@/domain/workouts/workout';
import { useAppSelector } from '@/state/hooks';
import { selectPendingPhotoId } from '@/state/workouts';

import { CoverImage, type CoverLayoutProps } from './CoverImage';
import { usePhotoUri } from './usePhotoUri';

type WorkoutCoverProps = CoverLayoutProps & {
  workout: Pick<Workout, 'id' | 'muscleGroups' | 'photoPath'>;
  photoSize?: 'small' | 'full';
};

export function WorkoutCover({ workout, photoSize = 'small', ...layout }: WorkoutCoverProps) {
  const { id, muscleGroups, photoPath } = workout;
  const pendingPhotoId = useAppSelector((state) => selectPendingPhotoId(state, id));
  const sizedPath = photoPath && photoSize === 'small' ? getThumbnailPath(photoPath) : photoPath;
  const photoUri = usePhotoUri(pendingPhotoId, sizedPath);
  return <CoverImage workoutId={id} muscleGroups={muscleGroups} photoUri={photoUri} {...layout} />;
}
