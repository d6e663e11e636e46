export default function LiveScreen(): null {
  return null;
}
