import { placesApi } from '@school-safety/core/places';
import { api, mutation, query } from '../api';

export const { useReportsInAreaQuery, useReportsNearRouteQuery, useReportPlaceMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      reportsInArea: query(build, placesApi.inArea, { tags: ['reports'] }),
      reportsNearRoute: query(build, placesApi.nearRoute, { tags: ['reports'] }),
      reportPlace: mutation(build, placesApi.report, { invalidates: ['reports'] }),
    }),
  });
