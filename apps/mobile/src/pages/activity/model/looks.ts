import type { Activity } from '@/entities/activity'
import type { IconName } from '@/shared/ui/icon'
import type { Tone } from '@/shared/ui/tone'

interface Look {
  icon: IconName
  tone?: Tone
  /** Its amount is a change to a balance. Other kinds carry a setting, such as a task's reward. */
  movesMoney?: true
}

export const LOOKS: Record<Activity['kind'], Look> = {
  submitted: { icon: 'paper-plane', tone: 'primary' },
  approved: { icon: 'checkmark-circle', tone: 'success', movesMoney: true },
  rejected: { icon: 'refresh-circle', tone: 'danger' },
  markedDone: { icon: 'checkmark-circle', tone: 'success', movesMoney: true },
  excused: { icon: 'remove-circle' },
  undone: { icon: 'arrow-undo', movesMoney: true },
  autoApproved: { icon: 'checkmark-circle', tone: 'success', movesMoney: true },
  takenBack: { icon: 'arrow-undo' },
  jobClaimed: { icon: 'hand-left', tone: 'primary' },
  jobGivenBack: { icon: 'return-up-back' },
  pauseAdded: { icon: 'pause-circle' },
  pauseRemoved: { icon: 'play-circle' },
  taskCreated: { icon: 'add-circle' },
  taskChanged: { icon: 'create' },
  taskArchived: { icon: 'archive' },
  payout: { icon: 'cash', tone: 'primary', movesMoney: true },
  adjustment: { icon: 'swap-vertical', tone: 'primary', movesMoney: true },
  allowancePaid: { icon: 'calendar', tone: 'primary', movesMoney: true },
  allowanceChanged: { icon: 'calendar' },
  jarsChanged: { icon: 'pie-chart' },
  jarsDisabled: { icon: 'pie-chart' },
  jarTransfer: { icon: 'swap-horizontal' },
  goalAdded: { icon: 'flag' },
  goalChanged: { icon: 'flag' },
  goalRemoved: { icon: 'trash' },
  goalClosed: { icon: 'trophy', tone: 'success' },
  interestPaid: { icon: 'trending-up', tone: 'success', movesMoney: true },
  interestChanged: { icon: 'trending-up' },
  payoutRequested: { icon: 'hand-right', tone: 'primary' },
  requestDeclined: { icon: 'close-circle' },
  requestCanceled: { icon: 'arrow-undo' },
  bonusPaid: { icon: 'flame', tone: 'warning', movesMoney: true },
  bonusTakenBack: { icon: 'flame', movesMoney: true },
  streakRuleAdded: { icon: 'gift' },
  streakRuleChanged: { icon: 'gift' },
  streakRuleRemoved: { icon: 'trash' },
  childAdded: { icon: 'person-add' },
  childChanged: { icon: 'person' },
  childDeleted: { icon: 'trash' },
  joinCodeMade: { icon: 'key' },
  deviceJoined: { icon: 'phone-portrait' },
  deviceSignedOut: { icon: 'log-out' },
  collectingStopped: { icon: 'pause-circle' },
  collectingResumed: { icon: 'play-circle' },
  proofDeleted: { icon: 'trash' },
  familyChanged: { icon: 'home' },
  consentGiven: { icon: 'shield-checkmark' },
  parentInvited: { icon: 'mail' },
  parentJoined: { icon: 'people' },
  parentLeft: { icon: 'person-remove' },
  exported: { icon: 'download' },
}
