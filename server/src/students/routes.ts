import { studentsApi as api } from '@school-safety/core/students';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { studentFor } from './access';
import { listStudents, readStudent } from './listing';
import { plannedMoves } from './moves';
import { addStudent, moveStudent, updateStudent, withdrawStudent } from './service';

const READERS = ['admin', 'teacher'] as const;

export const studentsFeature: Feature = {
  routes: [
    route(api.list, READERS, ({ ctx, caller, query }) =>
      listStudents(readerOf(ctx), caller, query),
    ),
    route(api.get, READERS, async ({ ctx, caller, params }) => {
      const student = await studentFor(readerOf(ctx), caller, params.studentId, READERS);
      return readStudent(ctx.db, student.id);
    }),
    route(api.add, ['admin'], ({ ctx, caller, body }) => addStudent(ctx, caller, body)),
    route(api.update, ['admin'], ({ ctx, caller, params, body }) =>
      updateStudent(ctx, caller, params.studentId, body),
    ),
    route(api.move, ['admin'], ({ ctx, caller, params, body }) =>
      moveStudent(ctx, caller, params.studentId, body),
    ),
    route(api.withdraw, ['admin'], ({ ctx, caller, params, body }) =>
      withdrawStudent(ctx, caller, params.studentId, body.on),
    ),
  ],
  sweeps: [plannedMoves],
};
