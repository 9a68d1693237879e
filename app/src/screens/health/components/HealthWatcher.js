// TO FILL (health)
export default function HealthWatcher() {
  return null;
}
