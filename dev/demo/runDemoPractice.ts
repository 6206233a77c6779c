import type { Plan } from '../../src/practice/plan';
import { bodyFrame, type FrameSize } from '../body';
import { runPractice } from '../runPractice';
import { createPractitioner } from './createPractitioner';
import { phoneScreenOf } from './phoneScreenOf';

export function runDemoPractice(plan: Plan, size: FrameSize) {
  const practitioner = createPractitioner(0);
  return runPractice(plan, (now, display) =>
    bodyFrame(practitioner(now, size, phoneScreenOf(display)), size, now),
  );
}
