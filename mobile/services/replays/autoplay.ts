export function isAutoplayAllowed(): boolean {
  return true;
}
