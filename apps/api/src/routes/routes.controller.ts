import { idField, type Route, routeSchema } from '@multisport/shared/records';
import { Body, Controller, Get, Inject, Param, Put } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import { Endpoint, UserId } from '../http/endpoint';
import { RouteStore } from './route-store';

const params = z.object({ id: idField });

/** As in a record, a null field is an absent one. */
function dropNullReadings(body: unknown): unknown {
  const { points } = Object(body) as { points?: unknown };
  for (const point of Array.isArray(points) ? points : []) {
    for (const reading in point) if (point[reading] === null) point[reading] = undefined;
  }
  return body;
}

@Controller('routes')
export class RoutesController {
  constructor(@Inject(RouteStore) private readonly routes: RouteStore) {}

  @Put(':id')
  @Endpoint({
    summary: "Store a Session's recording",
    params,
    body: z.preprocess(dropNullReadings, routeSchema),
    bodyLimitMb: 48,
    reply: routeSchema,
  })
  async put(@UserId() userId: string, @Param('id') id: string, @Body() route: Route): Promise<Route> {
    if (route.id !== id) throw new ApiError(400, 'invalid', 'id: It differs from the id in the path.');
    await this.routes.save(userId, route);
    return route;
  }

  @Get(':id')
  @Endpoint({ summary: "Fetch a Session's recording", params, reply: routeSchema })
  async get(@UserId() userId: string, @Param('id') id: string): Promise<Route> {
    const route = await this.routes.get(userId, id);
    if (!route) throw new ApiError(404, 'not_found', 'There is no such route.');
    return route;
  }
}
