/** A browser refuses to play sound on a page that the user has not touched, such as after a reload. */
export function isAutoplayAllowed(): boolean {
  return navigator.userActivation.hasBeenActive;
}
