// The editor's first step: a ready-made challenge to adapt, or a blank one.
import { amountText } from '@wellbeing/rules/challenges/parts';
import { TEMPLATES } from '@wellbeing/rules/challenges/templates';
import Heading from '../../../components/Heading';
import { Pencil, Trophy } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { joinFacts } from '../../../data/activityText';
import { plural } from '../../../data/format';
import { partsOf } from '../wording';

const BLANK = { title: '', description: '', days: 14, targets: {}, tasks: [] };

export default function TemplateChooser({ onChoose }) {
  function renderTemplate(template) {
    const parts = partsOf({ targets: template.targets, taskCount: template.tasks.length });
    const { icon, tone } = parts.length > 2 ? { icon: Trophy } : parts[0];
    return (
      <Row
        key={template.id}
        icon={icon}
        tone={tone}
        title={template.title}
        hint={joinFacts(
          plural(template.days, 'day'),
          ...parts.map(({ part, goal }) => amountText(part, goal)),
        )}
        onPress={() => onChoose(template)}
      />
    );
  }

  return (
    <>
      <Heading
        title="Where would you like to start?"
        subtitle="You can change everything in the next step."
      />
      <Section>
        <Row icon={Pencil} tone="neutral" title="Start from scratch" onPress={() => onChoose(BLANK)} />
      </Section>
      <Section title="Templates">{TEMPLATES.map(renderTemplate)}</Section>
    </>
  );
}
