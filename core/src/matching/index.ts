export * from './enrolment';
export * from './gallery';
export * from './match-rule';
export * from './self-check';
export * from './vectors';
