import escape from 'lodash/escape';

import { formatMinutes, formatMuscleGroups } from '../../../src/domain/labels';
import type { Workout } from '../../../src/domain/workouts/workout';

const SITE_PROPERTIES = {
  site_name: 'Setfolk',
  type: 'website',
  title: 'Setfolk',
  description: 'Generate, build, share and complete workouts.',
};

function getWorkoutProperties(workout: Workout, origin: string) {
  const tagSummary = `${formatMuscleGroups(workout.muscleGroups)} · ${formatMinutes(workout.durationMin)}`;
  return {
    title: workout.name,
    description: workout.description || tagSummary,
    url: `${origin}/w/${workout.id}`,
    ...(workout.photoPath && { image: origin + workout.photoPath }),
  };
}

/** Adds Open Graph tags to `html`. A missing or non-public workout previews only as Setfolk. */
export function addLinkPreview(html: string, workout: Workout | undefined, origin: string): string {
  const properties = {
    ...SITE_PROPERTIES,
    ...(workout?.isPublic && getWorkoutProperties(workout, origin)),
  };
  const tags = Object.entries(properties).map(
    ([name, content]) => `<meta property="og:${name}" content="${escape(content)}">`,
  );
  // A replacer function keeps `$&` in a member's text from being expanded.
  return html.replace('</head>', () => `${tags.join('')}</head>`);
}
