import { guideOf, mediaFilesOf, mediaPathOf } from '@multisport/shared/exercise-guides';
import { BUILT_IN_EXERCISES } from '@multisport/shared/exercises';
import { exerciseSchema, type Exercise } from '@multisport/shared/records';
import { Controller, Get, Param, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { inPackage } from '../core/package-root';
import { ApiError } from '../http/api-error';
import { Endpoint } from '../http/endpoint';

const PICTURES_DIR = inPackage('apps/mobile/assets/exercises');
const VIDEOS_DIR = inPackage('apps/api/assets/exercises');

const EXERCISES: Exercise[] = BUILT_IN_EXERCISES.map((facts) => {
  const { start, end, video } = mediaFilesOf(facts.id);
  const { instructions = '', formCues = [] } = guideOf(facts.id) ?? {};
  return {
    ...facts,
    instructions,
    formCues,
    imageUrls: [start, end].map(mediaPathOf),
    videoUrl: mediaPathOf(video),
  };
});

const MEDIA_FILES = new Set(BUILT_IN_EXERCISES.flatMap(({ id }) => Object.values(mediaFilesOf(id))));

@Controller('exercises')
export class ExercisesController {
  @Get()
  @Endpoint({
    summary: 'List the built-in Exercises. Media URLs are relative to this server.',
    public: true,
    reply: z.array(exerciseSchema),
  })
  list(): Exercise[] {
    return EXERCISES;
  }

  @Get('media/:file')
  @Endpoint({
    summary: "Fetch an Exercise's WebP picture or MP4 video",
    public: true,
    params: z.object({ file: z.string() }),
    reply: '*/*',
  })
  media(@Param('file') file: string, @Res() reply: FastifyReply): void {
    if (!MEDIA_FILES.has(file)) throw new ApiError(404, 'not_found', 'There is no such picture or video.');
    reply
      .header('cache-control', 'public, max-age=86400')
      .sendFile(file, file.endsWith('.mp4') ? VIDEOS_DIR : PICTURES_DIR);
  }
}
