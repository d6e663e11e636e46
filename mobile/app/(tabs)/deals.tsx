export default function DealsScreen(): null {
  return null;
}
