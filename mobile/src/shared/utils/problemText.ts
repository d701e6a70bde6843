import { limits } from '@waterops/domain';
import type { InputProblem } from '@waterops/domain';
import type { TFunction } from '../../i18n';
import { common } from '../../i18n/en/common';

export interface LengthLimits {
  min?: number;
  max?: number;
}

function isInputProblem(message: string): message is InputProblem {
  return message in common.problem;
}

/** Puts a domain input's problem into words. Any other message is words already. */
export function problemText(
  t: TFunction,
  message: string | undefined,
  { min, max }: LengthLimits = {},
): string | undefined {
  return message && isInputProblem(message)
    ? t(`common.problem.${message}`, { ...limits, min, max })
    : message;
}
