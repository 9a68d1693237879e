// Snow and ice sports.
import { adapted, category, LIGHT, MODERATE, PER_KM, SPEED, type, VIGOROUS } from './define.js';

// prettier-ignore
export default category({ id: 'winter', name: 'Snow & ice', icon: 'snowflake' }, [
  type('skiing', 'Downhill skiing', 'mountain-snow', MODERATE, 'ski, skiing, alpine, piste', SPEED),
  adapted('sit-skiing', 'Sit skiing', 'mountain-snow', 'skiing', 'monoski, adaptive skiing', SPEED),
  type('cross-country-skiing', 'Cross-country skiing', 'tree-pine', VIGOROUS, 'nordic skiing, langlauf, xc, biathlon', SPEED),
  type('ski-touring', 'Ski touring', 'mountain-snow', VIGOROUS, 'backcountry, skimo, splitboard', SPEED),
  type('snowboarding', 'Snowboarding', 'cable-car', VIGOROUS, 'snowboard, boarding', SPEED),
  type('snowshoeing', 'Snowshoeing', 'footprints', MODERATE, 'snow shoes, winter walk', PER_KM),
  type('ice-skating', 'Ice skating', 'ice-skate', VIGOROUS, 'figure skating, speed skating, rink', SPEED),
  type('ice-hockey', 'Ice hockey', 'ice-hockey', VIGOROUS, 'puck, bandy'),
  adapted('para-ice-hockey', 'Para ice hockey', 'ice-hockey', 'ice-hockey', 'sledge hockey, sled hockey'),
  type('curling', 'Curling', 'target', LIGHT, 'stones, sweeping'),
  adapted('wheelchair-curling', 'Wheelchair curling', 'person-wheelchair', 'curling', 'para curling'),
  type('sledding', 'Sledding', 'snowflake', MODERATE, 'sledging, toboggan'),
  type('snow-sports', 'Other snow sport', 'snowflake', MODERATE, 'winter sports'),
]);
