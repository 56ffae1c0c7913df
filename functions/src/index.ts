export { deleteAccount, registerAccount } from './accounts';
export { finishDeletions, onAccountDeleting, onProfileChanged } from './cleanup';
export { createInvite, redeemInvite } from './invites';
export { submitAthleteSession } from './submit';
