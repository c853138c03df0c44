// The built-in text and media. Only use-guides.ts may import this, so that none of it loads at launch.
import { mediaFilesOf, mediaPathOf } from '@multisport/shared/exercise-guides';
import type { ReactNode } from 'react';
import { StillImage } from '@/platform/still-image';
import { PICTURES } from './pictures.generated';

export { guideOf } from '@multisport/shared/exercise-guides';

export const videoPathOf = (exerciseId: string): string => mediaPathOf(mediaFilesOf(exerciseId).video);

export interface StillProps {
  exerciseId: string;
  /** Without it, whichever of the two says more. */
  moment?: 'start' | 'end';
  /** Without it the picture is decoration. */
  label?: string;
}

export function Still({ exerciseId, moment, label = '' }: StillProps): ReactNode {
  const pictures = PICTURES.get(exerciseId);
  if (!pictures) return null;
  return <StillImage source={pictures[moment ?? pictures.cover]} label={label} />;
}
