import { onTestFinished } from 'vitest';
import type { SmsMessage } from '../platform/sms/sender';
import { Person, type Transport } from '../testing/person';
import { World } from '../testing/world';
import { newInstallation, worldOn } from './installation';
import { ServerProcess } from './server-process';

/**
 * A world served by two processes on one PostgreSQL. Requests take turns between them, and both
 * sweep at once whenever time moves. Its own app serves nothing.
 */
export class Cluster extends World {
  private turn = 0;
  private clocksSet: Promise<unknown> = Promise.resolve();

  override readonly transport: Transport = async (request, accessToken) => {
    await this.clocksSet;
    return this.servers[this.turn++ % 2 === 0 ? 0 : 1].transport(request, accessToken);
  };

  override readonly nobody = new Person(this.transport);

  constructor(
    local: World,
    texts: SmsMessage[],
    readonly servers: [ServerProcess, ServerProcess],
  ) {
    super(local.app, local.database, { now: local.now }, texts);
    local.app.ctx.clock.now = () => this.now;
  }

  override jumpTo(time: Date | string): void {
    super.jumpTo(time);
    this.clocksSet = this.tellServers(false);
  }

  override async setTime(time: Date | string): Promise<void> {
    this.jumpTo(time);
    await this.clocksSet;
    await this.tellServers(true);
  }

  override async texts(phone?: string): Promise<SmsMessage[]> {
    await this.tellServers(false);
    return super.texts(phone);
  }

  private tellServers(sweep: boolean): Promise<unknown> {
    return Promise.all(this.servers.map(server => server.setTime(this.now, sweep)));
  }
}

/** Both processes start together on an empty database, so they also race to migrate it. */
export async function startCluster(): Promise<Cluster> {
  const installation = await newInstallation('PostgreSQL');
  const texts: SmsMessage[] = [];
  const one = new ServerProcess(installation, texts);
  const other = new ServerProcess(installation, texts);
  onTestFinished(() => one.kill().then(() => other.kill()));
  await Promise.all([one.start(new Date(0)), other.start(new Date(0))]);

  const cluster = new Cluster(await worldOn(installation), texts, [one, other]);
  cluster.jumpTo(cluster.now);
  return cluster;
}
