// The badges that a save has just unlocked. This is their celebration, so the Badges screen won't repeat it.
import { useEffect } from 'react';
import Section from '../../../components/Section';
import { api } from '../../../services/http';
import { unlockedTitle } from '../looks';
import BadgeRow from './BadgeRow';

export default function UnlockedBadges({ badges }) {
  useEffect(() => {
    if (!badges?.length) return;
    // At worst they are celebrated a second time, which is not worth an error.
    api.post('/badges/shown', { ids: badges.map(({ id }) => id), seen: false }).catch(() => {});
  }, [badges]);

  if (!badges?.length) return null;
  return (
    <Section title={unlockedTitle(badges)}>
      {badges.map((badge) => (
        <BadgeRow key={badge.id} badge={badge} />
      ))}
    </Section>
  );
}
