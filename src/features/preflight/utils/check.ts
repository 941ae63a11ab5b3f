export type CheckAction =
  | 'turnSoundOn'
  | 'unmute'
  | 'allowLocation'
  | 'openSystemSettings';

export interface CheckResult {
  /** `neutral` is a fact that does not stop traffic alerts. */
  status: 'passed' | 'neutral' | 'failed';
  value: string;
  /** For a failed check, what the pilot can do about it. */
  detail?: string;
  action?: CheckAction;
}
