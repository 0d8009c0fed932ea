import type { FaceSample } from '@school-safety/core/face';
import { CONSENT_NOTICE_VERSION, facesApi } from '@school-safety/core/matching';
import { testPhoto, type TestSchool } from './school';

export const TEST_MODEL_ID = 'test-model';

export const sampleOf = (vector: number[]): FaceSample => ({ vector, modelId: TEST_MODEL_ID });

/** Three photos that all give this sample. */
export const photosOf = ({ vector, modelId }: FaceSample) => ({
  modelId,
  vectors: [vector, vector, vector],
});

/** Records the primary guardian's consent on paper. */
export async function recordTestConsent({ admin }: TestSchool, studentId: string) {
  const params = { studentId };
  const { guardians } = await admin.call(facesApi.get, { params });
  const guardianshipId = guardians[0]?.guardianshipId ?? '';
  return admin.call(facesApi.recordConsent, {
    params,
    body: { guardianshipId, method: 'paper', noticeVersion: CONSENT_NOTICE_VERSION },
  });
}

/** Records consent for a student who has a guardian, and enrols them. */
export async function enrolTestFace(
  school: TestSchool,
  studentId: string,
  sample: FaceSample,
  extras: { portrait?: string; lookalikeId?: string } = {},
) {
  await recordTestConsent(school, studentId);
  return school.admin.call(facesApi.enrol, {
    params: { studentId },
    body: { ...photosOf(sample), portrait: await testPhoto(), ...extras },
  });
}
