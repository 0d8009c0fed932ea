import { fileURLToPath } from 'node:url';
import { readConfig } from '../hosting/config';
import { startServer } from '../hosting/start';
import { readerOf } from '../platform/context';
import { createSchoolCode, hasAnySchool } from '../schools/service';

// The packaged command lies in dist/server/cli, as deep as this file.
const previewDir = fileURLToPath(new URL('../../../dist/preview', import.meta.url));

export async function serve(): Promise<void> {
  const config = readConfig();
  const server = await startServer(config, { previewDir });
  const { ctx } = server.app;

  // Not `once`: under npm, Ctrl-C arrives twice, and the second must not cut the shutdown short.
  const told = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  if (config.tls) {
    process.on('SIGHUP', () => {
      try {
        server.reloadCertificate();
      } catch (error) {
        ctx.log.error({ err: error }, 'the old certificate stays in use');
      }
    });
  }

  try {
    const lines = [`School Safety is running at ${server.url}`];
    if (!config.smsGateway) {
      lines.push('No SMS gateway is set, so texts and sign-in codes are printed here.');
    }
    if (!(await hasAnySchool(ctx.db))) {
      lines.push(`Code to create the first school: ${await createSchoolCode(readerOf(ctx))}`);
    }
    console.log(lines.join('\n'));
    await told;
  } finally {
    await server.stop();
  }
}
