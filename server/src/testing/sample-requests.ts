import { HOUR, after, type Endpoint } from '@school-safety/core/common';
import { CONSENT_NOTICE_VERSION } from '@school-safety/core/matching';
import { z } from 'zod';
import { CHILD_FACE, type BusySchool } from './busy-school';
import { testPhoto } from './school';
import type { World } from './world';

type Schema = z.core.JSONSchema.JSONSchema;
type Values = Record<string, unknown>;

export interface SampleRequest {
  params?: Values;
  query?: Values;
  body?: Values;
}

const isIdName = (name: string) => /^id$|Ids?$/.test(name) && !/^(client|model)Id$/.test(name);

function sample(schema: Schema, name: string, values: Values): unknown {
  const [variant] = (schema.anyOf ?? schema.oneOf ?? []) as Schema[];
  if (variant) {
    return sample(variant, name, values);
  }
  if (schema.const !== undefined || schema.enum) {
    return schema.const ?? schema.enum?.[0];
  }
  if (name in values) {
    return values[name];
  }
  if (schema.properties) {
    const given = Object.entries(schema.properties).filter(
      ([key]) =>
        schema.required?.includes(key) || (isIdName(key) && key.replace(/s$/, '') in values),
    );
    return Object.fromEntries(
      given.map(([key, part]) => [key, sample(part as Schema, key, values)]),
    );
  }
  if (schema.items) {
    const length = Math.max(1, schema.minItems ?? 0);
    return Array.from({ length }, () =>
      sample(schema.items as Schema, name.replace(/s$/, ''), values),
    );
  }
  if (isIdName(name)) {
    throw new Error(`The busy school has no ${name}. Add one, so that its route is tried.`);
  }
  return (
    { string: 'Sample', boolean: true }[String(schema.type)] ?? Math.max(1, schema.minimum ?? 1)
  );
}

/** Gives, for any endpoint, a valid request that names the busy school's own things. */
export async function sampler(world: World, busy: BusySchool) {
  const { ids, people } = busy;
  const photo = await testPhoto();
  const values: Values = {
    ...ids,
    ...CHILD_FACE,
    ...{ id: ids.batchId, schoolId: busy.school.id, photo, portrait: photo },
    ...{ day: world.today, on: world.today, fromDay: world.today, toDay: world.today },
    ...{ startTime: '08:00', endTime: '14:00', releaseTime: '14:00', time: '14:00' },
    month: world.today.slice(0, 7),
    at: world.now.toISOString(),
    expectedArrival: after(world.now, HOUR).toISOString(),
    timeZone: 'Asia/Kolkata',
    phone: world.newPhone(),
    code: '123456',
    token: busy.code.token,
    noticeVersion: CONSENT_NOTICE_VERSION,
    routePolyline: busy.routePolyline,
    proposedPhotoUrl: busy.proposedPhotoUrl,
    file: Buffer.from('Admission No,Name,Class\n9,New Child,6-B\n').toString('base64'),
  };
  const byPathStart: Record<string, Values> = {
    '/collectors': { guardianshipId: busy.collectorId },
    '/volunteers': { userId: people.volunteer.id },
  };

  return (endpoint: Endpoint): SampleRequest => {
    const chosen = { ...values, ...byPathStart[`/${endpoint.path.split('/')[1]}`] };
    const part = (schema?: z.ZodType) =>
      schema && (sample(z.toJSONSchema(schema, { io: 'input' }), '', chosen) as Values);
    return {
      params: part(endpoint.params),
      query: part(endpoint.query),
      body: part(endpoint.body),
    };
  };
}
