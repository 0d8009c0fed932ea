import { pickupApi, type PickupCode, type Proof } from '@school-safety/core/pickup';
import type { Story } from './account';
import type { Random } from './random';
import type { Scene } from './scene';

export const qrOf = ({ token }: PickupCode): Proof => ({ method: 'qr', token });

/** Siblings who are in school and wait for a guardian, and what truly became of them. */
export class Family {
  /** Which of their guardians took them, by place on the list. */
  takenBy: number | null = null;
  /** The children from whom someone was turned away, absent siblings included. */
  refused: string[] = [];

  constructor(
    private readonly scene: Scene,
    readonly stories: [Story, ...Story[]],
    readonly random: Random,
    /** The digits of every code of the school's day. */
    private readonly issued: Set<string>,
  ) {}

  get eldest() {
    return this.stories[0].pupil;
  }

  get studentIds(): string[] {
    return this.stories.map(story => story.pupil.id);
  }

  async codeOf(userId: string): Promise<PickupCode> {
    const phone = await this.scene.phoneOf(userId);
    const code = await phone.call(pickupApi.issueCode, {
      params: { studentId: this.eldest.id },
      body: {},
    });
    this.issued.add(code.digits);
    return code;
  }

  guardiansCode(place = 0): Promise<PickupCode> {
    return this.codeOf((this.eldest.guardians[place] ?? this.eldest.guardians[0]).userId);
  }

  expect(what: string, found: unknown, wanted: unknown): void {
    this.scene.account.count(`pickup: ${what}`);
    this.scene.account.expect(`For ${this.eldest.name}, the answer to ${what}`, found, wanted);
  }
}
