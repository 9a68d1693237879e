// Explains why location can't be used, and how to change that.
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { MapPin } from '../../../components/icons';
import { openSettings } from '../../../services/location/gps';

const WHERE_TO_ALLOW = openSettings ? 'in Settings' : "in your browser's settings for this site";

const EXPLANATIONS = {
  denied: {
    title: 'Location access is needed',
    message: `Trefoil uses your location to measure distance and draw your route, which only you can see. Allow it ${WHERE_TO_ALLOW}.`,
  },
  approximate: {
    title: 'Precise location is needed',
    message:
      "An approximate position can't measure a route. Turn on precise location for Trefoil in Settings.",
  },
  off: {
    title: 'Location is switched off',
    message: "Turn on your phone's location services to measure distance and draw your route.",
  },
};

export default function LocationBlocked({ location: { access, ask } }) {
  return (
    <>
      <EmptyState
        icon={MapPin}
        {...EXPLANATIONS[access]}
        action={openSettings && { title: 'Open settings', onPress: () => openSettings(access) }}
      />
      <Button title="Try again" variant="plain" onPress={ask} />
    </>
  );
}
