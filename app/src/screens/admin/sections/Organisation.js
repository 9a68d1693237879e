// The organisation's name and how much XP makes a point.
import { useState } from 'react';
import Button from '../../../components/Button';
import { Building2, Clock, Pencil, Star } from '../../../components/icons';
import QueryState from '../../../components/QueryState';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { formatNumber } from '../../../data/format';
import OrganisationForm from '../components/OrganisationForm';
import SectionHeading from '../components/SectionHeading';
import { useAdminData } from '../hooks/useAdminData';

export default function Organisation({ title }) {
  const query = useAdminData('/organisation');
  const [isEditing, setEditing] = useState(false);
  return (
    <QueryState query={query}>
      {(organisation) => (
        <>
          <SectionHeading
            title={title}
            about="What your organisation is called, and how fast points are earned."
          >
            <Button small icon={Pencil} title="Edit" onPress={() => setEditing(true)} />
          </SectionHeading>
          <Section>
            <Row icon={Building2} title="Name" hint={organisation.name} />
            <Row
              icon={Star}
              title="XP per point"
              hint={`${formatNumber(organisation.pointsPerXp)} XP make a point. A 30-minute walk earns 60 XP.`}
            />
            <Row icon={Clock} title="Time zone" hint={organisation.timezone} />
          </Section>
          {isEditing && <OrganisationForm organisation={organisation} onClose={() => setEditing(false)} />}
        </>
      )}
    </QueryState>
  );
}
