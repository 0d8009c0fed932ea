import { fileURLToPath } from 'node:url';
import { logSender } from '@school-safety/server/platform/sms/sender';
import { AWAITED_CHILD, PICKUP_CHILD, SCHOOL } from './cast';
import { startDemo } from './demo';

const DEFAULT_PORT = 3000;

console.log('Setting up a made-up school and playing its last week…');
const demo = await startDemo({
  port: Number(process.env.PORT || DEFAULT_PORT),
  realNow: new Date(),
  previewDir: fileURLToPath(new URL('../../../dist/preview', import.meta.url)),
  smsSender: logSender,
}).catch((error: NodeJS.ErrnoException) => {
  console.error(error.syscall ? `${error.message}. Set another PORT.` : error);
  return process.exit(1);
});

const accounts = demo.accounts.map(
  ({ role, person, link }) => `  ${role.padEnd(10)} ${person.phone}  ${link}`,
);
console.log(`
${SCHOOL.name} is running at ${demo.url}, and its clock says 11:40.
Each link opens the app signed in, and they work side by side:

${accounts.join('\n')}

Try a scan:    as admin, open Students > ${AWAITED_CHILD} and enrol your own face; then, as
               security, open Scanner. The parent hears that he has entered.
Try a pickup:  as parent, show the code for ${PICKUP_CHILD}; as security, type it under Verify.

Texts and sign-in codes are printed here. Nothing is saved: Ctrl-C ends the school.`);

await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await demo.close();
