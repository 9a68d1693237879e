// TO FILL (rewards)
export default function NotificationSettings() {
  return null;
}
