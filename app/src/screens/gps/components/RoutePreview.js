// In an activity's detail: its route as a line, with a way to erase the route alone.
import polyline from '@mapbox/polyline';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { Lock, Trash2 } from '../../../components/icons';
import Notice from '../../../components/Notice';
import QueryState from '../../../components/QueryState';
import { useQueued } from '../../../hooks/useQueued';
import { useRouteEraser } from '../../../hooks/useRouteEraser';
import { useServerData } from '../../../hooks/useServerData';
import { confirm } from '../../../stores/dialog';
import MapPanel from './MapPanel';
import RouteLine from './RouteLine';

const ERASE_QUESTION = {
  title: 'Erase this route?',
  message: "The activity, its distance and its XP stay. The route can't be brought back.",
  confirmLabel: 'Erase',
  destructive: true,
};

const decode = (encoded) => polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));

export default function RoutePreview({ activity }) {
  const path = `/routes/${activity.id}?outlineOnly=true`;
  const isUploading = useQueued('route').some((item) => item.meta.activityId === activity.id);
  // Not kept on the device, so that an erased route leaves no copy.
  const route = useServerData(activity.hasRoute ? path : null, { persist: false });
  const eraser = useRouteEraser(activity.id);

  async function erase() {
    if (await confirm(ERASE_QUESTION)) await eraser.erase();
  }

  if (!activity.hasRoute) {
    return (
      isUploading && <Notice message="The route is saved on this device, and shows once it has synced." />
    );
  }
  return (
    <QueryState query={route}>
      {({ outline }) => (
        <View>
          <MapPanel status={{ label: 'Only you see your route', icon: Lock, tone: 'brand' }}>
            <RouteLine lines={outline.map(decode)} />
          </MapPanel>
          <Button
            small
            title="Erase route"
            variant="destructive"
            icon={Trash2}
            busy={eraser.busy}
            onPress={erase}
          />
        </View>
      )}
    </QueryState>
  );
}
