// One badge: what it is for and, where that is known, the day on which it was earned.
import { Lock } from '../../../components/icons';
import Row from '../../../components/Row';
import { formatDate } from '../../../data/format';
import { LOOKS } from '../looks';

export default function BadgeRow({ badge, ...props }) {
  const { name, description, earnedAt } = badge;
  const { icon, tone } = earnedAt === null ? { icon: Lock, tone: 'neutral' } : LOOKS[badge.ladder];
  const hint = earnedAt ? `${description}\nEarned ${formatDate(earnedAt)}` : description;
  return <Row icon={icon} tone={tone} title={name} hint={hint} {...props} />;
}
