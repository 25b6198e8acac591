export function getMemberPath(uid: string): string {
  return `users/${uid}`;
}

export function getAccountPath(uid: string): string {
  return `users/${uid}/private/account`;
}

export function getPreferencesPath(uid: string): string {
  return `users/${uid}/private/preferences`;
}

export function getNoticesPath(uid: string): string {
  return `users/${uid}/notices`;
}

export function getToolPath(toolId: string): string {
  return `tools/${toolId}`;
}

export function getPickupDirectionsPath(toolId: string): string {
  return `pickupDirections/${toolId}`;
}

export function getLoanPath(loanId: string): string {
  return `loans/${loanId}`;
}
