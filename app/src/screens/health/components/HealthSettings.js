// TO FILL (health)
export default function HealthSettings() {
  return null;
}
