// The working behind an activity's XP.
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { formatNumber } from '../../../data/format';
import { xpLines } from '../xpLines';

const signed = (xp) => `${xp < 0 ? '−' : '+'}${formatNumber(Math.abs(xp))} XP`;

export default function XpStory({ activity }) {
  const lines = xpLines(activity);
  return (
    <Section title="How its XP came about">
      {lines.map(({ title, hint, xp }) => (
        <Row key={title} title={title} hint={hint} value={signed(xp)} />
      ))}
      {lines.length > 1 && <Row title="Earned" value={signed(activity.xp)} />}
    </Section>
  );
}
