import { makePlan, plannedMinutes } from '../../practice/plan';
import { enabledItems, type Session } from '../../store/slices/sessions';
import { poseCount } from '../wording';

/** '3 poses · 2 min', or '2 of 3 poses · 1 min' with one switched off. */
export function describeSession(session: Pick<Session, 'items'>, speed: number): string {
  const enabled = enabledItems(session);
  const share = enabled.length < session.items.length ? `${enabled.length} of ` : '';
  const minutes = plannedMinutes(makePlan(enabled, speed));
  return `${share}${poseCount(session.items.length)} · ${minutes} min`;
}
