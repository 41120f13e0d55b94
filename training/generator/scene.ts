import type { Framing } from './framing';
import type { Context } from './marks';
import type { Random } from './random';

export interface Scene {
  context: Context;
  framing: Framing;
  random: Random;
  difficulty: number;
}
